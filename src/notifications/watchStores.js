import { shallow } from "zustand/shallow";

/**
 * Calls `handler(selection)` now, and whenever a change to one of `storeList` makes `select()`
 * return a shallowly different value. Returns a function that ends this.
 */
export function watchStores(storeList, select, handler) {
  let selection = select();

  function handleChange() {
    const nextSelection = select();
    if (shallow(selection, nextSelection)) return;
    selection = nextSelection;
    handler(selection);
  }

  const unsubscribes = storeList.map((store) => store.subscribe(handleChange));
  handler(selection);
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
