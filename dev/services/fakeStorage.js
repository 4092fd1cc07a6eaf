/** Key-value storage and files in memory. Set `disk.isFull` to make every write fail. */
export function createFakeDisk() {
  const disk = { isFull: false, values: new Map(), fileContents: new Map() };

  async function write(map, key, text) {
    if (disk.isFull) throw new Error("ENOSPC: no space left on device");
    map.set(key, text);
  }

  disk.storage = {
    getItem: async (key) => disk.values.get(key) ?? null,
    setItem: (key, text) => write(disk.values, key, text),
  };
  disk.files = {
    async readText(name) {
      if (!disk.fileContents.has(name)) throw new Error(`ENOENT: ${name}`);
      return disk.fileContents.get(name);
    },
    writeText: (name, text) => write(disk.fileContents, name, text),
    remove: async (name) => disk.fileContents.delete(name),
    list: async () => [...disk.fileContents.keys()],
  };
  return disk;
}
