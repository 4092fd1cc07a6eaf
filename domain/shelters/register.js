export function parseShelterRegister(json) {
  return json;
}
