import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { execa } from "execa";
import Fastify from "fastify";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const OUTPUT_DIRECTORY = fileURLToPath(
  new URL("../../dev/dist", import.meta.url),
);

/**
 * Exports the dev entry, serves it on loopback and sets APP_URL. Resolves to a function that
 * stops the server. If APP_URL is already set, as to a running `npm run dev`, that is used.
 */
export async function serveApp() {
  if (process.env.APP_URL) return async () => {};

  await execa(
    "expo",
    [
      "export",
      "--platform",
      "web",
      "--no-minify",
      "--output-dir",
      OUTPUT_DIRECTORY,
      "dev",
    ],
    {
      cwd: ROOT_DIRECTORY,
      preferLocal: true,
      stdio: "inherit",
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  );
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  process.env.APP_URL = await server.listen({ host: "127.0.0.1", port: 0 });
  return () => server.close();
}
