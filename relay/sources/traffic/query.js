import { escapeUTF8 } from "entities";

/** The fields that the mapping reads. Trafikverket refuses the whole query if one is unknown. */
export const INCLUDED_FIELDS = [
  "Id",
  "Deleted",
  ...[
    "Id",
    "AffectedDirection",
    "CountyNo",
    "CreationTime",
    "EndTime",
    "Geometry.Line.WGS84",
    "Geometry.Point.WGS84",
    "Header",
    "IconId",
    "LocationDescriptor",
    "Message",
    "MessageCode",
    "MessageCodeValue",
    "MessageType",
    "RoadName",
    "RoadNumber",
    "SeverityText",
    "StartTime",
    "Suspended",
    "TemporaryLimit",
    "TrafficRestrictionType",
    "ValidUntilFurtherNotice",
    "VersionTime",
    "WebLink",
  ].map((field) => `Deviation.${field}`),
];

/** Returns the XML request for the situations that changed after `changeId`, where "0" means all. */
export function createQuery({ apiKey, schemaVersion, changeId }) {
  return [
    "<REQUEST>",
    `<LOGIN authenticationkey="${escapeUTF8(apiKey)}"/>`,
    `<QUERY objecttype="Situation" namespace="road.trafficinfo" schemaversion="${escapeUTF8(schemaVersion)}" changeid="${escapeUTF8(changeId)}">`,
    ...INCLUDED_FIELDS.map((field) => `<INCLUDE>${field}</INCLUDE>`),
    "</QUERY>",
    "</REQUEST>",
  ].join("");
}

/** Removes `apiKey` from `text`. An error from Trafikverket can quote the request. */
export function redactApiKey(text, apiKey) {
  return text
    .replaceAll(escapeUTF8(apiKey), "[key]")
    .replaceAll(apiKey, "[key]");
}
