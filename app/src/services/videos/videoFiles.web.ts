const STORE = 'files';

/** This tab's addresses for the files. They also serve when the browser has no room to keep one. */
const addresses = new Map<string, string>();

function inStore<Result>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('videos', 1);
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, mode);
      const request = ask(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export async function keepFile(id: string, pickedUri: string): Promise<void> {
  addresses.set(id, pickedUri);
  const content = await (await fetch(pickedUri)).blob();
  await inStore('readwrite', (store) => store.put(content, id)).catch(console.warn);
}

export async function keptFileUri(id: string): Promise<string | null> {
  if (!addresses.has(id)) {
    const content = await inStore<Blob | undefined>('readonly', (store) => store.get(id));
    if (content) addresses.set(id, URL.createObjectURL(content));
  }
  return addresses.get(id) ?? null;
}

export async function discardFile(id: string): Promise<void> {
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
  await inStore('readwrite', (store) => store.delete(id));
}
