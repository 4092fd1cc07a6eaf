import { getDeliveryStatus } from "./deliveryStatus";

function getStatus({ settings, delivery, ...changes }) {
  const { state, issues } = getDeliveryStatus({
    settings: { subVma: true, subWeatherMinLevel: "orange", ...settings },
    delivery: {
      permissionState: "granted",
      channels: [],
      subscribedAt: 0,
      lastMessageAt: 60_000,
      ...delivery,
    },
    datasetState: "ready",
    hasMunicipality: true,
    hasService: true,
    deviceNow: 150_000,
    ...changes,
  });
  return [state, ...issues.map(({ type }) => type)];
}

const withChannel = (id, isBlocked) => ({
  delivery: { channels: [{ id, isBlocked, canBypassDnd: false }] },
});

test.each([
  [{}, ["ok"]],
  [{ datasetState: "loading" }, ["loading"]],
  [{ delivery: { permissionState: null } }, ["loading"]],
  [{ delivery: { permissionState: "denied" } }, ["off", "denied"]],
  [
    { settings: { subVma: false, subWeatherMinLevel: "off" } },
    ["off", "subscriptions"],
  ],
  [{ settings: { subVma: false } }, ["missed", "vmaOff"]],
  [{ settings: { subWeatherMinLevel: "off" } }, ["ok", "weatherOff"]],
  [{ datasetState: "relay" }, ["missed", "relay"]],
  [{ datasetState: "source" }, ["missed", "source"]],
  [{ hasMunicipality: false }, ["missed", "municipality"]],
  [withChannel("vma", true), ["missed", "channel"]],
  [withChannel("burnBan", true), ["ok"]],
  [withChannel("vma", false), ["ok", "dnd"]],
  [{ deviceNow: 200_000 }, ["late", "socket"]],
  [{ delivery: { serviceState: "failed" } }, ["late", "service"]],
  [{ delivery: { isBatteryOptimized: true } }, ["late", "battery"]],
  [{ hasService: false }, ["foregroundOnly", "ios"]],
  [
    { hasService: false, datasetState: "offline" },
    ["missed", "offline", "ios"],
  ],
])("%j gives the state and issues %j", (changes, expected) => {
  expect(getStatus(changes)).toEqual(expected);
});
