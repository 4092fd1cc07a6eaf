export function createFakeBackground() {
  return {};
}
