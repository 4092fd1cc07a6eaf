import { createServer } from "node:http";
import { SECOND_MS } from "@vardkase/domain/time.js";
import Fastify from "fastify";
import { createDatasetResponder } from "./createDatasetResponder.js";
import { addDatasetRoutes, getDatasetPath } from "./datasetRoutes.js";
import { CACHE_HEADERS, CORS_HEADERS, sendNotFound } from "./replies.js";
import { addStatusRoutes } from "./statusRoutes.js";
import { addTopicRoutes } from "./topicRoutes.js";

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 75 * SECOND_MS;
const DRAIN_CHECK_INTERVAL_MS = 100;
const MAX_BODY_BYTES = 1024;

const PREFLIGHT_HEADERS = {
  "access-control-allow-methods": "GET, HEAD",
  "access-control-allow-headers": "*",
  "access-control-max-age": "86400",
};

/** Nearly every request is a plain GET of a dataset, which is answered without Fastify's overhead. */
function createNodeServer(responders, routeRequest) {
  const options = {
    requestTimeout: REQUEST_TIMEOUT_MS,
    headersTimeout: REQUEST_TIMEOUT_MS,
    connectionsCheckingInterval: REQUEST_TIMEOUT_MS / 2,
    // IDLE_TIMEOUT_MS closes idle connections too, without two new timers for each request.
    keepAliveTimeout: 0,
  };
  const server = createServer(options, (request, response) => {
    const respond = request.method === "GET" && responders.get(request.url);
    const isAnswered =
      respond && server.listening && respond(request, response);
    if (!isAnswered) routeRequest(request, response);
  });
  return server.setTimeout(IDLE_TIMEOUT_MS);
}

export function createHttpServer({
  datasets,
  topics,
  httpClient,
  logger,
  metrics,
}) {
  const responders = new Map(
    [...datasets.values()].map((dataset) => [
      getDatasetPath(dataset),
      createDatasetResponder(dataset),
    ]),
  );
  const app = Fastify({
    // Fastify's request log holds client addresses.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    serverFactory: (routeRequest) => createNodeServer(responders, routeRequest),
  });

  app.addHook("onSend", (request, reply, payload, done) => {
    reply.headers(CACHE_HEADERS).headers(CORS_HEADERS);
    done();
  });
  app.addHook("preClose", (done) => {
    // Node closes idle connections once, and would keep one that is busy then open after its reply.
    const timer = setInterval(
      () => app.server.closeIdleConnections(),
      DRAIN_CHECK_INTERVAL_MS,
    );
    app.server.once("close", () => clearInterval(timer));
    done();
  });
  app.options("*", (request, reply) =>
    reply.code(204).headers(PREFLIGHT_HEADERS).send(),
  );
  app.setNotFoundHandler((request, reply) =>
    sendNotFound(reply, "No such route"),
  );
  app.setErrorHandler((error, request, reply) => {
    if (error.statusCode < 500) {
      return reply.code(error.statusCode).send({ error: error.message });
    }
    logger.error(
      { err: error, route: request.routeOptions.url },
      "Request failed",
    );
    return reply.code(500).send({ error: "Internal server error" });
  });

  addDatasetRoutes(app, { datasets, responders, httpClient, logger });
  addTopicRoutes(app, { topics });
  addStatusRoutes(app, { datasets, metrics });
  return app;
}
