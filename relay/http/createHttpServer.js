import { SECOND_MS } from "@vardkase/domain/time.js";
import Fastify from "fastify";
import { addDatasetRoutes } from "./datasetRoutes.js";
import { COMMON_HEADERS, sendNotFound } from "./replies.js";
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

export function createHttpServer({
  datasets,
  topics,
  httpClient,
  logger,
  metrics,
}) {
  const app = Fastify({
    // Fastify's request log holds client addresses.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_TIMEOUT_MS,
    keepAliveTimeout: IDLE_TIMEOUT_MS,
    http: {
      headersTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: REQUEST_TIMEOUT_MS / 2,
    },
  });

  app.addHook("onSend", (request, reply, payload, done) => {
    reply.headers(COMMON_HEADERS);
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

  addDatasetRoutes(app, { datasets, httpClient, logger });
  addTopicRoutes(app, { topics });
  addStatusRoutes(app, { datasets, metrics });
  return app;
}
