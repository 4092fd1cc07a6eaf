import { createFeedItem } from "@vardkase/domain/feedItem.js";
import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { normalizeText } from "@vardkase/domain/text.js";
import { DAY_MS } from "@vardkase/domain/time.js";

const CHANGE_VALIDITY_MS = DAY_MS;

function createChangeItem(code, { burnBan, burnBanDetails }, now) {
  return createFeedItem({
    id: `burnBan:${code}:${now}`,
    incidentId: `burnBan:${code}`,
    source: "fire",
    kind: "burnBan",
    burnBan,
    title: burnBanDetails.statusText,
    body: burnBanDetails.description ?? "",
    authority: burnBanDetails.authority,
    startsAt: burnBanDetails.startsAt,
    areas: [code],
    areaLabel: getMunicipality(code).name,
    publishedAt: new Date(now).toISOString(),
    validTo: new Date(now + CHANGE_VALIDITY_MS).toISOString(),
    sourceUrl: burnBanDetails.url,
  });
}

function getStatusKey(ban) {
  return normalizeText(ban.burnBanDetails.statusText);
}

/** Where no status has been known, only a ban with a recent start date counts as a change. */
function hasChanged(ban, knownStatus, now) {
  if (knownStatus !== undefined) return getStatusKey(ban) !== knownStatus;
  const ageMs = now - Date.parse(ban.burnBanDetails.startsAt);
  return ban.burnBan === "ban" && ageMs < CHANGE_VALIDITY_MS;
}

/**
 * Returns the ban state after `banByCode` was read at `now`; `previousBans` is null on the first load.
 * `knownStatusByCode` outlasts an unknown status, and `changeByCode` has each municipality's latest change.
 */
export function trackBurnBans(previousBans, banByCode, now) {
  const knownStatusByCode = { ...previousBans?.knownStatusByCode };
  const changeByCode = { ...previousBans?.changeByCode };
  for (const [code, ban] of Object.entries(banByCode)) {
    if (ban.burnBan === "unknown") continue;
    if (previousBans && hasChanged(ban, knownStatusByCode[code], now)) {
      changeByCode[code] = createChangeItem(code, ban, now);
    }
    knownStatusByCode[code] = getStatusKey(ban);
  }
  return { fetchedAt: now, banByCode, knownStatusByCode, changeByCode };
}
