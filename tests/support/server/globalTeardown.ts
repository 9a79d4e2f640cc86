export default async function stopMailServers(): Promise<void> {
  await globalThis.stopMailServers?.();
}
