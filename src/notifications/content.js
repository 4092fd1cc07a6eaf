import { getItemText, isUpcoming } from "@vardkase/domain/feedItem.js";
import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { getStockholmDate, getStockholmTime } from "@vardkase/domain/time.js";
import { formatArea, formatCalendarDate, joinFacts } from "~/i18n/format";
import { getItemSourceName } from "~/lib/itemPresentation";
import { CHANNELS, getItemChannel } from "./channels";

function formatLevel(item, t) {
  if (item.kind === "burnBan") {
    return t(
      `notifications.${item.burnBan === "none" ? "burnBanEnded" : "burnBan"}`,
    );
  }
  return item.endedAt === null
    ? t(`common.level.${item.level}`)
    : t("notifications.vmaEnded");
}

function formatAffectedArea(item, municipalityCodes, t) {
  if (item.isNationwide) return t("common.area.country");
  const names = municipalityCodes
    .filter((code) => item.areas.includes(code))
    .map((code) => getMunicipality(code)?.name);
  return names.join(", ") || formatArea(item, t);
}

// A notification can be read the next day, so "tomorrow" would mislead.
function formatStart(item, now, t) {
  if (!isUpcoming(item, now)) return null;
  const validFrom = Date.parse(item.validFrom);
  const date = formatCalendarDate(getStockholmDate(validFrom), now, t);
  return t("notifications.from", { date, time: getStockholmTime(validFrom) });
}

/** Its `id` is the incident's, so that a newer revision replaces it. */
export function createItemNotification(item, { municipalityCodes, now }, i18n) {
  const { t, language } = i18n;
  const { title, body } = getItemText(item, language);
  return {
    id: item.incidentId,
    channel: getItemChannel(item),
    title: joinFacts([
      formatLevel(item, t),
      formatAffectedArea(item, municipalityCodes, t),
    ]),
    subtitle: joinFacts([
      getItemSourceName(item, t),
      formatStart(item, now, t),
    ]),
    body: [title, body].filter(Boolean).join("\n"),
    data: { itemId: item.id, incidentId: item.incidentId },
  };
}

function createAppNotification(id, channel, t) {
  return {
    id,
    channel,
    title: t(`notifications.${id}.title`),
    body: t(`notifications.${id}.text`),
    data: {},
  };
}

export function createTestNotification(t) {
  return createAppNotification("test", CHANNELS.weather, t);
}

export function createServiceNotification(t) {
  return createAppNotification("service", CHANNELS.service, t);
}

export function createServiceReminder(t) {
  return createAppNotification("serviceReminder", CHANNELS.service, t);
}
