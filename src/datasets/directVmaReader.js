import { MINUTE_MS, SECOND_MS } from "@vardkase/domain/time.js";
import { parseVmaFeed } from "@vardkase/domain/vma.js";
import { runInForeground } from "~/lib/runInForeground";
import { fetchJson } from "~/network/fetchJson";
import { getCorrectedNow } from "~/stores/datasets";
import { getVmaItems } from "./vmaItems";

const MAX_JITTER_MS = 5 * SECOND_MS;

/** While the app is open and the relay is unreachable, reads VMAs from Sveriges Radio once a minute. */
export function createDirectVmaReader({ services, stores }) {
  const isRelayUnreachable = () =>
    stores.datasets.getState().vma.failure === "relay";

  async function readFeed() {
    const json = await fetchJson(services.fetch, services.config.srVmaUrl);
    const state = stores.datasets.getState();
    const readAt = getCorrectedNow(state);
    const knownItems = getVmaItems(state.vma, state.directVmaFeed);
    const feed = parseVmaFeed(json, readAt);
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

  return { start: () => runInForeground(stores, readWhileUnreachable) };
}
