export function parseFireRiskPayload(json) {
  return json;
}
