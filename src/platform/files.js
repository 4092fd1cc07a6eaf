import { Directory, File, Paths } from "expo-file-system";

// The system may empty the cache directory, and the shelter register must be there offline.
const directory = new Directory(Paths.document, "datasets");

export const files = {
  readText: async (name) => new File(directory, name).text(),
  async writeText(name, text) {
    directory.create({ idempotent: true });
    new File(directory, name).write(text);
  },
  remove: async (name) => new File(directory, name).delete(),
  list: async () =>
    directory.exists ? directory.list().map((file) => file.name) : [],
};
