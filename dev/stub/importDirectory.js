import { readdir } from "node:fs/promises";

/** Imports every module directly in `directoryUrl`, except tests, and returns their `exportName`. */
export async function importDirectory(directoryUrl, exportName) {
  const fileNames = (await readdir(directoryUrl))
    .filter((name) => name.endsWith(".js") && !name.endsWith(".test.js"))
    .sort();
  return Promise.all(
    fileNames.map(async (fileName) => {
      const module = await import(new URL(fileName, directoryUrl));
      if (!module[exportName]) {
        throw new Error(`${fileName} must export "${exportName}"`);
      }
      return module[exportName];
    }),
  );
}
