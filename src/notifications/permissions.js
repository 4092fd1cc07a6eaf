import { shallow } from "zustand/shallow";
import { getNamedChannels } from "./channels";

function areChannelsEqual(first, second) {
  return (
    first.length === second.length &&
    first.every((channel, index) => shallow(channel, second[index]))
  );
}

/** Mirrors the notification permission and the state of Android's channels into the delivery store. */
export function createPermissions({ services, stores, i18n }) {
  let channelLanguage = null;

  // Android posts to a fallback channel if the requested one does not exist yet.
  async function updateChannels() {
    const { language, t } = i18n;
    if (language === channelLanguage) return;
    await services.notifications.setChannels(getNamedChannels(t));
    channelLanguage = language;
  }

  async function refresh() {
    await updateChannels();
    const [permissionState, channels] = await Promise.all([
      services.push.getPermissionState(),
      services.notifications.getChannels(),
    ]);
    // A notifier run refreshes, and new `channels` start a run, so equal ones keep their identity.
    stores.delivery.setState((state) => ({
      permissionState,
      channels: areChannelsEqual(state.channels, channels)
        ? state.channels
        : channels,
    }));
  }

  return { refresh };
}
