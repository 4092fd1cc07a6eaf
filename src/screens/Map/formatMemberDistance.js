import { getDistanceMeters } from "@vardkase/domain/shelters/nearest.js";
import { formatDistance } from "~/i18n/format";
import { getTrafficDistanceMeters } from "~/lib/getTrafficDistanceMeters";
import { isFeedItem } from "~/map/pointSets";

function getMemberDistanceMeters(member, position) {
  if (!isFeedItem(member)) return getDistanceMeters(position, member);
  return member.source === "traffic"
    ? getTrafficDistanceMeters(member, position)
    : null;
}

/** Returns "6 km härifrån" for a shelter or a traffic item, whose positions are exact. Otherwise null. */
export function formatMemberDistance(member, position, t) {
  const meters = position && getMemberDistanceMeters(member, position);
  return meters === null
    ? null
    : t("map.distance", { distance: formatDistance(meters, t) });
}
