import {
  compileAssertion,
  TEXT_SCHEMA,
  TIMESTAMP_SCHEMA,
} from "../shared/records.js";

const TEXT_FIELDS = [
  "Id",
  "AffectedDirection",
  "Header",
  "LocationDescriptor",
  "Message",
  "MessageCode",
  "MessageType",
  "RoadName",
  "RoadNumber",
  "SeverityText",
  "TemporaryLimit",
  "TrafficRestrictionType",
  "WebLink",
];

/** Throws unless its argument is a Situation. Trafikverket omits any field that has no value. */
export const assertSituation = compileAssertion({
  type: "object",
  required: ["Deviation"],
  properties: {
    Id: TEXT_SCHEMA,
    Deviation: {
      type: "array",
      items: {
        type: "object",
        properties: {
          ...Object.fromEntries(
            TEXT_FIELDS.map((field) => [field, { type: "string" }]),
          ),
          CountyNo: { type: "array", items: { type: "integer" } },
          CreationTime: TIMESTAMP_SCHEMA,
          VersionTime: TIMESTAMP_SCHEMA,
          StartTime: TIMESTAMP_SCHEMA,
          EndTime: TIMESTAMP_SCHEMA,
          Suspended: { type: "boolean" },
          ValidUntilFurtherNotice: { type: "boolean" },
        },
      },
    },
  },
});

export function isClosure({ MessageCodeValue, IconId }) {
  return MessageCodeValue === "roadClosed" || IconId === "roadClosed";
}

// The first rule that any deviation matches selects the kind and the primary deviation.
const KIND_RULES = [
  [
    "accident",
    ({ MessageType, IconId }) =>
      MessageType === "Olycka" || IconId === "roadAccident",
  ],
  ["closure", isClosure],
  ["roadwork", ({ MessageType }) => MessageType === "Vägarbete"],
  ["disruption", () => true],
];

export function getEndTime({ EndTime, ValidUntilFurtherNotice }) {
  return ValidUntilFurtherNotice ? undefined : EndTime;
}

function getStartMs({ StartTime }) {
  return StartTime ? Date.parse(StartTime) : -Infinity;
}

function isDisruptive(deviation, now) {
  const endTime = getEndTime(deviation);
  return (
    !deviation.Suspended &&
    deviation.IconId !== "ferryDepartureOnSchedule" &&
    (!endTime || Date.parse(endTime) > now)
  );
}

/**
 * Returns null if none of `deviations` disrupts traffic at or after `now`. Otherwise `current` holds
 * those in force (or, for planned work, those that start first) with the primary one first,
 * and `later` the rest in order of start, so that next month's closure does not close the road today.
 */
export function classifyDeviations(deviations, now) {
  const disruptive = deviations.filter((deviation) =>
    isDisruptive(deviation, now),
  );
  if (disruptive.length === 0) return null;

  const earliestStartMs = disruptive.reduce(
    (minMs, deviation) => Math.min(minMs, getStartMs(deviation)),
    Infinity,
  );
  const hasStarted = (deviation) =>
    getStartMs(deviation) <= Math.max(now, earliestStartMs);
  const current = disruptive.filter(hasStarted);
  const [kind, isPrimary] = KIND_RULES.find(([, isMatch]) =>
    current.some(isMatch),
  );
  const primary = current.find(isPrimary);

  return {
    kind,
    current: [primary, ...current.filter((deviation) => deviation !== primary)],
    later: disruptive
      .filter((deviation) => !hasStarted(deviation))
      .sort((first, second) => getStartMs(first) - getStartMs(second)),
  };
}
