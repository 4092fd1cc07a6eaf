import { SECOND_MS } from "@vardkase/domain/time.js";
import { collectDefaultMetrics, Counter, Gauge, Registry } from "prom-client";

const DATASET_GAUGES = [
  {
    name: "relay_dataset_age_seconds",
    help: "Time since the last successful poll, or +Inf before the first",
    getValue: (dataset) =>
      dataset.record.fetchedAt === 0
        ? Infinity
        : (dataset.getNow() - dataset.record.fetchedAt) / SECOND_MS,
  },
  {
    name: "relay_dataset_consecutive_failures",
    help: "Failed polls since the last successful one",
    getValue: ({ record }) => record.failureCount,
  },
  {
    name: "relay_dataset_items",
    help: "Items in the dataset",
    getValue: ({ itemCount }) => itemCount,
  },
  {
    name: "relay_database_up",
    help: "1 if the dataset's last synchronization with PostgreSQL succeeded",
    getValue: ({ isDatabaseAvailable }) => Number(isDatabaseAvailable),
  },
];

export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  function createCounter(name, help, labelNames = []) {
    return new Counter({ name, help, labelNames, registers });
  }

  function observeDatasets(datasets) {
    for (const { name, help, getValue } of DATASET_GAUGES) {
      new Gauge({
        name,
        help,
        labelNames: ["dataset"],
        registers,
        collect() {
          for (const dataset of datasets) {
            this.set({ dataset: dataset.name }, getValue(dataset));
          }
        },
      });
    }
  }

  return {
    registry,
    observeDatasets,
    polls: createCounter("relay_polls_total", "Polls by this instance", [
      "dataset",
      "status",
    ]),
    skippedRecords: createCounter(
      "relay_skipped_records_total",
      "Malformed source records",
      ["dataset"],
    ),
    databaseQueries: createCounter(
      "relay_database_queries_total",
      "Queries sent to PostgreSQL",
      ["dataset"],
    ),
    pushRejections: createCounter(
      "relay_push_rejections_total",
      "WebSocket connections closed or refused for a limit",
      ["reason"],
    ),
    activePolls: new Gauge({
      name: "relay_active_polls",
      help: "1 while this instance polls the dataset",
      labelNames: ["dataset"],
      registers,
    }),
    pushConnections: new Gauge({
      name: "relay_push_connections",
      help: "Open WebSocket connections",
      registers,
    }),
  };
}
