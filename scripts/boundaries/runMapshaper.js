import mapshaper from "mapshaper";

/** Runs `commands` on `inputByFileName` in memory and returns the parsed `-o output.json`. */
export async function runMapshaper(commands, inputByFileName) {
  // mapshaper modifies an input that it receives as an object.
  const serializedInputs = Object.fromEntries(
    Object.entries(inputByFileName).map(([fileName, input]) => [
      fileName,
      JSON.stringify(input),
    ]),
  );
  const outputs = await mapshaper.applyCommands(
    `-quiet ${commands}`,
    serializedInputs,
  );
  return JSON.parse(outputs["output.json"]);
}
