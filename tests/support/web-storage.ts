import type { Page } from '@playwright/test';

/** What `webStorage` gives in place of a photo. */
export const STORED_PHOTO = '[bytes]';

/** Every key and value in web storage, cookies and IndexedDB, with binary data as `[bytes]`. */
export function webStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found: unknown[] = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const store of Array.from(database.objectStoreNames)) {
        const rows = () => database.transaction(store).objectStore(store);
        found.push(await result(rows().getAllKeys()), await result(rows().getAll()));
      }
      database.close();
    }
    return JSON.stringify(found, (_key, value) =>
      value instanceof ArrayBuffer || value instanceof Blob ? '[bytes]' : value,
    );
  });
}
