import { createHash } from "node:crypto";
import Fastify from "fastify";
import { SOURCE_URL_SETTINGS } from "../../relay/config.js";
import { createControls } from "./controls.js";
import { FAULTS } from "./faults.js";
import { importDirectory } from "./importDirectory.js";

/** The port that `npm run dev` uses and the CLI expects. */
export const DEFAULT_STUB_PORT = 4010;

const HOST = "127.0.0.1";

function sendWithEtag(request, reply, body) {
  const etag = `"${createHash("sha1").update(body).digest("base64url")}"`;
  reply.header("etag", etag).header("cache-control", "no-cache");
  return request.headers["if-none-match"] === etag
    ? reply.code(304).send()
    : reply.type("application/json; charset=utf-8").send(body);
}

function addAuthorityRoutes(app, runtime, { getNow, getState }) {
  const { name, routes, headers = {} } = runtime.authority;
  for (const [route, createResponse] of Object.entries(routes)) {
    const [method, path] = route.split(" ");
    runtime.requestCounts[path] = 0;

    function handleRequest(request, reply) {
      runtime.requestCounts[path] += 1;
      reply.raw.setHeaders(new Headers(headers));
      const { state, fault } = runtime;
      const context = { state, request, reply, now: getNow(), getState };
      const body = Buffer.from(JSON.stringify(createResponse(context)));
      if (!fault || (fault.path && fault.path !== path)) {
        return sendWithEtag(request, reply, body);
      }
      reply.hijack();
      FAULTS[fault.name](reply.raw, { ...fault, body });
    }

    app.route({ method, url: `/${name}${path}`, handler: handleRequest });
  }
}

function addControlRoutes(app, controls, onControl) {
  app.get("/control", () => ({ commands: Object.keys(controls) }));
  for (const [name, control] of Object.entries(controls)) {
    app.post(`/control/${name}`, async (request, reply) => {
      let result;
      try {
        result = control(...(request.body ?? [])) ?? null;
      } catch (error) {
        return reply.code(400).send({ message: error.message });
      }
      await onControl(name);
      return { result };
    });
  }
}

/** A variable that no authority declares points at a 404, never at the real service. */
function createEnvironment(url, authorities) {
  return Object.fromEntries([
    ...SOURCE_URL_SETTINGS.map(({ variable }) => [variable, `${url}/missing`]),
    ...authorities.flatMap(({ name, urlVariables, environment = {} }) => [
      ...Object.entries(urlVariables).map(([variable, path]) => [
        variable,
        `${url}/${name}${path}`,
      ]),
      ...Object.entries(environment),
    ]),
  ]);
}

/**
 * Starts a server on loopback that answers as the modules in `authorities/` describe.
 * Resolves to `{ url, environment, close }` and the functions of createControls.
 * `environment` holds the variables that point a relay at it.
 * `onControl(name)` is awaited after each successful command that arrives over HTTP.
 */
export async function startStubServer({
  port = 0,
  scenario = "default",
  getNow = Date.now,
  onControl = () => {},
} = {}) {
  const authorities = await importDirectory(
    new URL("authorities/", import.meta.url),
    "authority",
  );
  const runtimes = new Map(
    authorities.map((authority) => [
      authority.name,
      { authority, state: null, fault: null, requestCounts: {} },
    ]),
  );
  const controls = createControls(runtimes, getNow);
  controls.setScenario(scenario);

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    ["text/xml", "application/xml"],
    { parseAs: "string" },
    async (request, body) => body,
  );
  for (const runtime of runtimes.values()) {
    addAuthorityRoutes(app, runtime, { getNow, getState: controls.getState });
  }
  addControlRoutes(app, controls, onControl);

  const url = await app.listen({ host: HOST, port });
  return {
    ...controls,
    url,
    environment: createEnvironment(url, authorities),
    close: () => app.close(),
  };
}
