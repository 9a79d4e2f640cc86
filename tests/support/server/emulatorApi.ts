/** Calls an emulator's REST API, by default as the project's owner. */
export async function post<Answer>(
  url: string,
  body: object,
  headers: Record<string, string> = { Authorization: 'Bearer owner' },
): Promise<Answer> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const answer = await response.json();
  if (!response.ok) throw Object.assign(new Error(answer.error.message), answer.error.details);
  return answer;
}
