const ITEM_LINK_PATTERN = /^vardkase:\/\/item\/([^/?#]+)/i;

/** Returns the incident id in a `vardkase://item/<incidentId>` link, or null for any other URL. */
export function parseItemLink(url) {
  const match = ITEM_LINK_PATTERN.exec(url);
  try {
    return match && decodeURIComponent(match[1]);
  } catch {
    return null;
  }
}

export function followDeepLinks({ services, stores }) {
  return services.linking.subscribe((url) => {
    const incidentId = parseItemLink(url);
    if (incidentId !== null)
      stores.navigation.getState().requestItem(incidentId);
  });
}
