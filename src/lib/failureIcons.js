/** The icon for each failure that useDatasetState returns. */
export const ICON_BY_FAILURE = {
  offline: "cloud-off-outline",
  relay: "server-network-off",
  source: "cloud-alert-outline",
  notConfigured: "cloud-alert-outline",
};
