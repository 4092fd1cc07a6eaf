import getPort from "get-port";

/** Returns the port in `env[variable]`, which must be free, or else `defaultPort` or any free port. */
export async function selectPort(env, variable, defaultPort) {
  const text = env[variable]?.trim();
  if (!text) return getPort({ port: defaultPort });
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new Error(
      `${variable} must be an integer from 1024 to 65535, but is "${text}"`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`${variable} is ${port}, but that port is in use`);
  }
  return port;
}
