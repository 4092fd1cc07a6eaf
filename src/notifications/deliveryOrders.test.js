// Runs the app and the real PushTransport through random histories, beside a model of the rules.
import fc from "fast-check";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { createFakeWebSocketClass } from "../../dev/testing/fakeWebSocket";
import {
  createVma,
  createWeatherWarning,
  SUNDSVALL,
} from "../../dev/testing/fixtures";
import { createVmaCancel, NACKA } from "../../dev/testing/notificationHelpers";
import { advanceTime, startRuntime } from "../../dev/testing/startRuntime";
import { createPushTransport } from "../network/pushTransport";

const TOPICS = ["vma", "weather"];
const LEVELS = ["yellow", "orange", "red"];
const INCIDENT_AREAS = [SUNDSVALL, SUNDSVALL, NACKA];

async function createWorld() {
  const WebSocket = createFakeWebSocketClass();
  const services = createFakeServices({ location: { condition: "denied" } });
  const world = {
    services,
    WebSocket,
    settings: {
      fixedMunicipalityCode: SUNDSVALL,
      subWeatherMinLevel: "orange",
    },
    itemsByTopic: { vma: new Map(), weather: new Map() },
    itemById: new Map(),
    snapshots: [],
  };
  await restart(world);
  return world;
}

async function restart(world) {
  const { services, WebSocket } = world;
  // The previous runtime stops first, and closes its own transport.
  services.push = createPushTransport({
    ...services,
    relayUrl: services.config.relayUrl,
    WebSocket,
  });
  world.runtime = await startRuntime(services, world.settings);
}

function setItem(world, topic, incidentIndex, item) {
  const items = world.itemsByTopic[topic];
  if (item === null) items.delete(incidentIndex);
  else items.set(incidentIndex, item);
  if (item !== null) world.itemById.set(item.id, item);
  world.services.relay.setItems(topic, [...items.values()]);
  world.snapshots.push(world.services.relay.getSnapshot(topic));
}

function sendSnapshot({ WebSocket }, snapshot) {
  const socket = WebSocket.sockets.at(-1);
  if (socket.readyState === WebSocket.OPEN) socket.receive(snapshot);
}

function reconnect(world) {
  world.services.connectivity.setOnline(false);
  world.services.connectivity.setOnline(true);
  world.WebSocket.sockets.at(-1).accept();
  for (const topic of TOPICS) {
    sendSnapshot(world, world.services.relay.getSnapshot(topic));
  }
}

const ACTIONS = {
  setWeather(world, { incidentIndex, number }) {
    const level = LEVELS[number % (LEVELS.length + 1)];
    const fields = {
      incidentId: `smhi:${incidentIndex}`,
      areas: [INCIDENT_AREAS[incidentIndex]],
      body: `Text ${number}`,
    };
    const item = level ? createWeatherWarning({ ...fields, level }) : null;
    setItem(world, "weather", incidentIndex, item);
  },
  reviseVma(world, { incidentIndex, number }) {
    const current = world.itemsByTopic.vma.get(incidentIndex);
    if (current?.endedAt) return;
    const update = createVma({
      id: `vma:${world.snapshots.length}`,
      incidentId: `vma:incident-${incidentIndex}`,
      areas: [INCIDENT_AREAS[incidentIndex]],
    });
    const isCancel = current && number % 2 === 0;
    const item = isCancel ? createVmaCancel(current) : update;
    setItem(world, "vma", incidentIndex, item);
  },
  // Any earlier snapshot, so this also covers duplicates and reordering.
  deliver(world, { number }) {
    const { snapshots } = world;
    if (snapshots.length === 0) return;
    sendSnapshot(world, snapshots.at(-1 - (number % snapshots.length)));
  },
  changeSettings(world, { incidentIndex, number }) {
    world.settings = {
      fixedMunicipalityCode: INCIDENT_AREAS[incidentIndex],
      subWeatherMinLevel: LEVELS[number % LEVELS.length],
    };
    world.runtime.stores.settings.getState().update(world.settings);
  },
  setPermission({ services }, { number }) {
    services.notifications.permissionState = number % 2 ? "granted" : "denied";
  },
  runTask({ services }) {
    services.background.runTask();
  },
  dropSocket: ({ WebSocket }) => WebSocket.sockets.at(-1).close(),
  reconnect,
  async restart(world) {
    await advanceTime();
    await restart(world);
  },
};

function getNotifiedItems({ services, itemById }) {
  return services.notifications.history.map(({ data }) =>
    itemById.get(data.itemId),
  );
}

const getRank = (level) => LEVELS.indexOf(level);

/** Returns the current items that the user should have heard of and has not. */
function getMissedItems(world) {
  const { settings, itemsByTopic } = world;
  const notifiedItems = getNotifiedItems(world);
  const items = TOPICS.flatMap((topic) => [...itemsByTopic[topic].values()]);

  return items.filter((item) => {
    const revisions = notifiedItems.filter(
      ({ incidentId }) => incidentId === item.incidentId,
    );
    if (revisions.some(({ id }) => id === item.id)) return false;
    if (item.endedAt) return revisions.length > 0;
    if (item.areas[0] !== settings.fixedMunicipalityCode) return false;
    return (
      item.kind === "vma" ||
      (getRank(item.level) >= getRank(settings.subWeatherMinLevel) &&
        revisions.every(({ level }) => getRank(level) < getRank(item.level)))
    );
  });
}

/** Returns the notified items that told the user nothing new. */
function getRepeatedItems(world) {
  return getNotifiedItems(world).filter((item, index, items) => {
    const earlierItems = items
      .slice(0, index)
      .filter(({ incidentId }) => incidentId === item.incidentId);
    if (item.endedAt && earlierItems.length === 0) return true;
    return earlierItems.some((earlier) =>
      item.kind === "vma"
        ? earlier.id === item.id || earlier.endedAt
        : getRank(earlier.level) >= getRank(item.level),
    );
  });
}

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  incidentIndex: fc.nat(INCIDENT_AREAS.length - 1),
  number: fc.nat(11),
  // Without a wait, the next step races with the work that this one started.
  shouldWait: fc.boolean(),
});
const phaseArbitrary = fc.array(stepArbitrary, { minLength: 4, maxLength: 12 });

test("no order of deliveries, duplicates, reconnects and restarts misses or repeats a notification", async () => {
  let notificationCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.array(phaseArbitrary, { minLength: 2, maxLength: 4 }),
      async (phases) => {
        const world = await createWorld();
        for (const steps of phases) {
          for (const step of steps) {
            await ACTIONS[step.action](world, step);
            if (step.shouldWait) await advanceTime(1);
          }
          await advanceTime(1);
          world.services.notifications.permissionState = "granted";
          reconnect(world);
          await advanceTime(1);

          expect(getMissedItems(world)).toEqual([]);
          expect(getRepeatedItems(world)).toEqual([]);
        }
        notificationCount += world.services.notifications.history.length;
      },
    ),
    { seed: 20270113, numRuns: 150 },
  );

  expect(notificationCount).toBeGreaterThan(150);
});
