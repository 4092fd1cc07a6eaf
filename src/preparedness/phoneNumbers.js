/** The important numbers, grouped as they are written in Sweden. Their text is in the catalogue prepare.json. */
export const PHONE_NUMBERS = [
  { id: "emergency", number: "112", isEmergency: true },
  { id: "information", number: "113\u00a013" },
  { id: "police", number: "114\u00a014" },
  { id: "healthCare", number: "1177" },
];

/** Returns a tel: URL, which places no call: Android opens the dialler, and iOS asks first. */
export function getDialUrl(number) {
  return `tel:${number.replace(/\s/g, "")}`;
}
