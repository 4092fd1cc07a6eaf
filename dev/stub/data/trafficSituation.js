import { HOUR_MS } from "@vardkase/domain/time.js";
import { formatStockholmTimestamp } from "../timestamps.js";

function createType(
  MessageType,
  MessageCode,
  MessageCodeValue,
  IconId = "trafficMessage",
) {
  return { MessageType, MessageCode, MessageCodeValue, IconId };
}

// No recorded 1.6 response holds an accident, an obstacle or a restriction: those follow the schema.
const DEVIATION_TYPES = {
  accident: createType("Olycka", "Olycka", "accident", "roadAccident"),
  roadwork: createType("Vägarbete", "Vägarbete", "roadworks", "roadwork"),
  closure: createType(
    "Trafikmeddelande",
    "Vägen avstängd",
    "roadClosed",
    "roadClosed",
  ),
  laneClosure: {
    ...createType("Trafikmeddelande", "Körfältsavstängningar", "laneClosures"),
    TrafficRestrictionType: "Körfält blockerade",
  },
  speedLimit: {
    ...createType(
      "Trafikmeddelande",
      "Hastighetsbegränsning gäller",
      "speedRestrictionInOperation",
    ),
    TemporaryLimit: "Hastighet 50 km/h",
  },
  obstacle: createType("Hinder", "Nedfallna träd", "fallenTrees"),
  restriction: {
    ...createType(
      "Restriktion",
      "Viktbegränsning",
      "weightRestrictionInOperation",
    ),
    TemporaryLimit: "Bruttovikt 12 ton",
  },
  notice: createType(
    "Viktig trafikinformation",
    "Besvärligt väglag",
    "hazardousDrivingConditions",
  ),
  ferryOnSchedule: createType(
    "Färjor",
    "Färja",
    "ferry",
    "ferryDepartureOnSchedule",
  ),
  ferryCancelled: createType(
    "Färjor",
    "Färja",
    "ferry",
    "ferryServiceNotOperating",
  ),
};

function createGeometry(line) {
  if (line === null) return undefined;
  const positions = line.map((position) => position.join(" "));
  return {
    Point: { WGS84: `POINT (${positions[Math.floor(positions.length / 2)]})` },
    ...(line.length > 1 && {
      Line: { WGS84: `LINESTRING (${positions.join(", ")})` },
    }),
  };
}

/**
 * Returns a Situation in Trafikverket's format with one deviation for each of `types`: a key of
 * DEVIATION_TYPES, or `[key, fields]`. `line` holds `[lon, lat]` positions, `endsInHours: null` is
 * open-ended, and capitalised options become fields of every deviation.
 */
export function createSituation({
  now,
  id = 1,
  guid = id,
  types = ["roadwork"],
  line = [[17.3069, 62.3908]],
  startsInHours = -24,
  endsInHours = 24,
  updatedInHours = Math.min(startsInHours, -0.1),
  ...fields
}) {
  const formatOffset = (hours) =>
    formatStockholmTimestamp(now + hours * HOUR_MS);
  const sharedFields = {
    AffectedDirection: "Båda riktningarna",
    CountyNo: [22],
    CreationTime: formatOffset(Math.min(startsInHours, updatedInHours)),
    VersionTime: formatOffset(updatedInHours),
    StartTime: formatOffset(startsInHours),
    ...(endsInHours === null
      ? { ValidUntilFurtherNotice: true }
      : { EndTime: formatOffset(endsInHours) }),
    Geometry: createGeometry(line),
    ...fields,
  };
  return {
    Id: `GUID${guid}`,
    Deleted: false,
    Deviation: types.map((type, index) => {
      const [typeName, ownFields] = [type].flat();
      return {
        Id: `SE_STA_TRISSID_${index + 1}_${id}`,
        ...DEVIATION_TYPES[typeName],
        ...sharedFields,
        ...ownFields,
      };
    }),
  };
}
