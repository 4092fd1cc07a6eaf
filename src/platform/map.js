import GoogleMap from "./mapGoogle/GoogleMap";

/** Without a key there is no renderer, because mounting Google's map would crash on Android. */
export function createMapService({ hasApiKey }) {
  return { Renderer: hasApiKey ? GoogleMap : null };
}
