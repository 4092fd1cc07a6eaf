import { getSubscribedTopics } from "@vardkase/domain/notifications/rules.js";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { lacksPermission } from "~/stores/delivery";
import { CHANNELS, isChannelBlocked } from "./channels";

const EFFECTS_BY_SEVERITY = ["missed", "late", "foregroundOnly"];
// Longer than a missed heartbeat and the first reconnection take.
const MAX_SOCKET_SILENCE_MS = 2 * MINUTE_MS;

function getChannelsInUse({ subVma, subWeatherMinLevel, subFireBan }) {
  return [
    subVma && CHANNELS.vma,
    subWeatherMinLevel !== "off" && CHANNELS.red,
    ["yellow", "orange"].includes(subWeatherMinLevel) && CHANNELS.weather,
    subFireBan && CHANNELS.burnBan,
  ].filter(Boolean);
}

function getChannelIssues(settings, delivery) {
  const blockedIssues = getChannelsInUse(settings)
    .filter((channel) => isChannelBlocked(delivery, channel))
    .map(({ id }) => ({ type: "channel", channelId: id, effect: "missed" }));
  const vmaChannel = delivery.channels.find(({ id }) => id === CHANNELS.vma.id);
  const isSilencedByDnd =
    settings.subVma &&
    vmaChannel?.isBlocked === false &&
    !vmaChannel.canBypassDnd;
  return [
    ...blockedIssues,
    isSilencedByDnd && { type: "dnd", channelId: vmaChannel.id, effect: null },
  ];
}

/**
 * Returns what limits delivery to this phone: `issues` (`{ type, effect, channelId }`),
 * worst first, and `state`, which is "off", "loading", "ok" or the worst issue's effect.
 * `datasetState` is the result of useDatasetState for the warning datasets.
 */
export function getDeliveryStatus({
  settings,
  delivery,
  datasetState,
  hasMunicipality,
  hasService,
  deviceNow,
}) {
  if (lacksPermission(delivery)) {
    return { state: "off", issues: [{ type: delivery.permissionState }] };
  }
  if (getSubscribedTopics(settings).length === 0) {
    return { state: "off", issues: [{ type: "subscriptions" }] };
  }

  const isDisconnected = ["offline", "relay", "source"].includes(datasetState);
  // Some networks pass requests and block WebSockets.
  const isSocketSilent =
    deviceNow - Math.max(delivery.subscribedAt, delivery.lastMessageAt) >
    MAX_SOCKET_SILENCE_MS;
  const allIssues = [
    isDisconnected && { type: datasetState, effect: "missed" },
    !hasMunicipality && { type: "municipality", effect: "missed" },
    !settings.subVma && { type: "vmaOff", effect: "missed" },
    settings.subWeatherMinLevel === "off" && {
      type: "weatherOff",
      effect: null,
    },
    ...getChannelIssues(settings, delivery),
    isSocketSilent && !isDisconnected && { type: "socket", effect: "late" },
    delivery.serviceState === "failed" && { type: "service", effect: "late" },
    delivery.isBatteryOptimized && { type: "battery", effect: "late" },
    !hasService && { type: "ios", effect: "foregroundOnly" },
  ].filter(Boolean);
  const issues = [...EFFECTS_BY_SEVERITY, null].flatMap((effect) =>
    allIssues.filter((issue) => issue.effect === effect),
  );

  const isLoading =
    datasetState === "loading" || delivery.permissionState === null;
  return { state: issues[0]?.effect ?? (isLoading ? "loading" : "ok"), issues };
}
