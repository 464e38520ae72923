/** A version 4 UUID. A browser has `crypto.randomUUID` only on HTTPS and localhost. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (digit, at: number) => {
    const byte = random[at] ?? 0;
    return (digit === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
