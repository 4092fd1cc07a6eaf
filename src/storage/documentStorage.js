import pLimit from "p-limit";

/**
 * Returns the storage that zustand's persist middleware uses for settings and progress.
 * Writes happen in order and report their outcome to `onSaveResult(isSaved)`.
 * A key is written only after it has been read, so that defaults never
 * overwrite a document that could not be read.
 */
export function createDocumentStorage(storage, onSaveResult) {
  const enqueue = pLimit(1);
  const storedTextByKey = new Map();
  const unsavedKeys = new Set();

  async function getItem(key) {
    const text = await storage.getItem(key);
    storedTextByKey.set(key, text);
    return text;
  }

  async function writeItem(key, text) {
    if (!storedTextByKey.has(key)) {
      throw new Error(`Refusing to overwrite unread key "${key}"`);
    }
    if (storedTextByKey.get(key) !== text) {
      await storage.setItem(key, text);
      storedTextByKey.set(key, text);
    }
  }

  function setItem(key, text) {
    return enqueue(async () => {
      try {
        await writeItem(key, text);
        unsavedKeys.delete(key);
      } catch {
        unsavedKeys.add(key);
      }
      onSaveResult(unsavedKeys.size === 0);
    });
  }

  return { getItem, setItem };
}
