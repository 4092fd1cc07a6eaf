import { formatFetchedAt } from "../datasets/record.js";

function getDatasetStatus({ status, record, itemCount }) {
  return { status, fetchedAt: formatFetchedAt(record), itemCount };
}

export function addStatusRoutes(app, { datasets, metrics }) {
  app.get("/v1/status", async () => ({
    datasets: Object.fromEntries(
      [...datasets].map(([name, dataset]) => [name, getDatasetStatus(dataset)]),
    ),
  }));

  // An instance serves without its database and its sources, so neither makes it unhealthy.
  app.get("/health", async () => ({ status: "ok" }));

  app.get("/metrics", async (request, reply) => {
    reply.type(metrics.registry.contentType);
    return metrics.registry.metrics();
  });
}
