import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { parseVmaFeed } from "@vardkase/domain/vma.js";
import { runInForeground } from "~/lib/runInForeground";
import { fetchJson } from "~/network/fetchJson";
import { getCorrectedNow } from "~/stores/datasets";
import { getDatasetAgeMs } from "./freshness";
import { getVmaItems } from "./vmaItems";

const MAX_JITTER_MS = 5 * SECOND_MS;

/** While the app is open and the relay is unreachable, reads VMAs from Sveriges Radio once a minute. */
export function createDirectVmaReader({ services, stores }) {
  const isRelayUnreachable = () =>
    stores.datasets.getState().vma.failure === "relay";

  async function readFeed() {
    const json = await fetchJson(services.fetch, services.config.srVmaUrl);
    const state = stores.datasets.getState();
    // The device's clock may be wrong, so readAt is compared only with other device times.
    const readAt = Date.now();
    const knownItems = getVmaItems(state.vma, state.directVmaFeed);
    const feed = parseVmaFeed(json, getCorrectedNow(state));
    const lastListedAt = {
      ...state.directVmaFeed?.lastListedAt,
      ...Object.fromEntries(
        feed.items.map((item) => [item.incidentId, readAt]),
      ),
    };
    stores.datasets.setState({
      directVmaFeed: { ...feed, readAt, knownItems, lastListedAt },
    });
  }

  function readWhileUnreachable() {
    let timer = null;

    function scheduleRead(delayMs) {
      timer = setTimeout(
        () => {
          scheduleRead(MINUTE_MS);
          // A failed read changes nothing, and the failure of the relay is already on screen.
          readFeed().catch(() => {});
        },
        delayMs + Math.random() * MAX_JITTER_MS,
      );
    }

    function cancelRead() {
      clearTimeout(timer);
      timer = null;
    }

    function updateSchedule() {
      if (!isRelayUnreachable()) cancelRead();
      else if (timer === null) scheduleRead(0);
    }

    updateSchedule();
    const unsubscribe = stores.datasets.subscribe(updateSchedule);
    return () => {
      unsubscribe();
      cancelRead();
    };
  }

  /** Discards the direct feed once the relay delivers a poll that is at least as recent. */
  function discardSupersededFeed({ vma, directVmaFeed }, previous) {
    if (directVmaFeed === null || vma.receivedAt === previous.vma.receivedAt)
      return;
    const now = Date.now();
    if (getDatasetAgeMs(vma, now) <= Math.abs(now - directVmaFeed.readAt)) {
      stores.datasets.setState({ directVmaFeed: null });
    }
  }

  function start() {
    const unsubscribe = stores.datasets.subscribe(discardSupersededFeed);
    const stopReading = runInForeground(stores, readWhileUnreachable);
    return () => {
      unsubscribe();
      stopReading();
    };
  }

  return { start };
}
