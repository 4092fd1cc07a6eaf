import pLimit from "p-limit";

/**
 * Returns the storage that zustand's persist middleware uses for settings and progress.
 * Writes happen in order and report their outcome to `onSaveResult(isSaved)`; `flush` retries
 * those that failed. A key is written only after it has been read, so that defaults never
 * overwrite a document that could not be read.
 */
export function createDocumentStorage(storage, onSaveResult) {
  const enqueue = pLimit(1);
  const storedTextByKey = new Map();
  const unsavedTextByKey = new Map();

  async function getItem(key) {
    const text = await storage.getItem(key);
    storedTextByKey.set(key, text);
    unsavedTextByKey.delete(key);
    return text;
  }

  async function writeItem(key, text) {
    if (storedTextByKey.get(key) !== text) await storage.setItem(key, text);
    storedTextByKey.set(key, text);
    if (unsavedTextByKey.get(key) === text) unsavedTextByKey.delete(key);
  }

  function flush() {
    return enqueue(async () => {
      const entries = [...unsavedTextByKey];
      const writableEntries = entries.filter(([key]) =>
        storedTextByKey.has(key),
      );
      const results = await Promise.allSettled(
        writableEntries.map(([key, text]) => writeItem(key, text)),
      );
      const savedCount = results.filter(
        ({ status }) => status === "fulfilled",
      ).length;
      onSaveResult(savedCount === entries.length);
    });
  }

  function setItem(key, text) {
    unsavedTextByKey.set(key, text);
    return flush();
  }

  return { getItem, setItem, flush };
}
