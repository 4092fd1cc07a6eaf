import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import SvgMap from "~/containers/Map/SvgMap";
import { createProjection } from "~/map/viewport";
import { advanceTime } from "./startRuntime";

/** Returns the `viewport` and `overlays` that the SVG map is drawing. */
export function getSvgMapProps() {
  return screen.UNSAFE_getByType(SvgMap).props;
}

/** Fires `events` at the SVG map's gesture `name`: "tap", "pan" or "pinch". */
export async function fireMapGesture(name, events) {
  act(() => fireGestureHandler(getByGestureTestId(`map-${name}`), events));
  await advanceTime();
}

export function tapMap({ lat, lon }) {
  const project = createProjection(getSvgMapProps().viewport);
  return fireMapGesture(
    "tap",
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
      state,
      ...project(lon, lat),
    })),
  );
}
