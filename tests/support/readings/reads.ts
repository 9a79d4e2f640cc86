/** Runs `work`, and gives the path of each Firestore document that `fetch` brought meanwhile. */
export async function documentsReadBy(work: () => Promise<unknown>): Promise<string[]> {
  const realFetch = globalThis.fetch;
  const bodies: Promise<string>[] = [];
  globalThis.fetch = (...request) => {
    const response = realFetch(...request);
    bodies.push(response.then((answer) => answer.clone().text()));
    return response;
  };
  try {
    await work();
  } finally {
    globalThis.fetch = realFetch;
  }
  const text = (await Promise.all(bodies)).join('\n');
  return text.match(/(?<="name": ?"projects\/[^"]*\/documents\/)[^"]+/g) ?? [];
}
