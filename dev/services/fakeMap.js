/** `Renderer` stands in for Google's map. Without one, the app behaves as a build with no key. */
export function createFakeMap({ Renderer = null } = {}) {
  return { Renderer };
}
