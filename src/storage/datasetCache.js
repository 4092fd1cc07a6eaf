import pLimit from "p-limit";

const FORMAT_VERSION = 1;

/**
 * The cache of one dataset: a CacheEntry in key-value storage and its payload in a file,
 * because Android's AsyncStorage cannot read a value over about 2 MB.
 */
export function createDatasetCache({ storage, files }, name) {
  const key = `cache:${name}`;
  const filePrefix = `${name}.`;
  const enqueue = pLimit(1);
  let fileName = null;
  let unsavedText = null;
  let writeCount = 0;

  /** Resolves to the stored metadata, or to null if there is none or it is unreadable. */
  async function readMetadata() {
    try {
      const entry = JSON.parse(await storage.getItem(key));
      if (entry?.version !== FORMAT_VERSION) return null;
      fileName = entry.fileName;
      return entry.metadata;
    } catch {
      return null;
    }
  }

  async function removeOtherFiles() {
    for (const otherName of await files.list()) {
      if (otherName.startsWith(filePrefix) && otherName !== fileName) {
        await files.remove(otherName);
      }
    }
  }

  function writeEntry(entryFileName, metadata) {
    const entry = {
      version: FORMAT_VERSION,
      fileName: entryFileName,
      metadata,
    };
    return storage.setItem(key, JSON.stringify(entry));
  }

  // The file system has no atomic replace, so the entry switches to a complete new file.
  async function replacePayload(metadata) {
    writeCount += 1;
    const newFileName = `${filePrefix}${Date.now()}-${writeCount}.json`;
    try {
      await files.writeText(newFileName, unsavedText);
      await writeEntry(newFileName, metadata);
      fileName = newFileName;
      unsavedText = null;
    } finally {
      await removeOtherFiles();
    }
  }

  /**
   * Stores `metadata`, and `text` if the payload has changed. Resolves to whether the payload is stored.
   * After a failure the previous entry stays valid, and the next call retries the payload.
   */
  async function writeChanges(metadata, text) {
    unsavedText = text ?? unsavedText;
    try {
      await (unsavedText === null
        ? writeEntry(fileName, metadata)
        : replacePayload(metadata));
      return true;
    } catch {
      return unsavedText === null;
    }
  }

  return {
    readMetadata,
    readPayloadText: () => enqueue(() => files.readText(fileName)),
    save: (metadata, text) => enqueue(() => writeChanges(metadata, text)),
  };
}
