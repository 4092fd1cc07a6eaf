/** Android's notification channels. Only "urgent" passes Do Not Disturb, or is time-sensitive on iOS. */
export const CHANNELS = {
  vma: { id: "vma", urgency: "urgent" },
  red: { id: "red", urgency: "urgent" },
  weather: { id: "weather", urgency: "high" },
  burnBan: { id: "burnBan", urgency: "default" },
  service: { id: "service", urgency: "silent" },
};

export function getItemChannel({ kind, level }) {
  if (kind !== "warning") return CHANNELS[kind];
  return level === "red" ? CHANNELS.red : CHANNELS.weather;
}

export function getNamedChannels(t) {
  return Object.values(CHANNELS).map((channel) => ({
    ...channel,
    name: t(`notifications.channel.${channel.id}`),
  }));
}

/** Returns whether the user has blocked `channel`, according to the delivery store's state. */
export function isChannelBlocked({ channels }, channel) {
  return channels.some(({ id, isBlocked }) => id === channel.id && isBlocked);
}

/** Returns whether the permission and the channel in the delivery store's state admit a notification. */
export function canShowOnChannel(delivery, channel) {
  return (
    delivery.permissionState === "granted" &&
    !isChannelBlocked(delivery, channel)
  );
}
