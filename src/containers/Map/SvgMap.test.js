import { render } from "@testing-library/react-native";
import { createOverlays } from "~/map/overlays";
import { fireMapGesture } from "../../../dev/testing/mapControls";
import { createViewport } from "../../../dev/testing/mapFixtures";
import SvgMap from "./SvgMap";

const viewport = createViewport({ zoom: 9 });
const DEGREES_PER_DP = 360 / (256 * 2 ** 9);

/** Returns each camera that the map reports during the gesture `name`. */
async function getReportedCameras(name, events) {
  const cameras = [];
  render(
    <SvgMap
      viewport={viewport}
      overlays={createOverlays({ viewport })}
      onCameraChange={(camera) => cameras.push(camera)}
    />,
  );
  await fireMapGesture(name, events);
  return cameras;
}

const createPanEvents = (offsets) =>
  offsets.map((translationX) => ({ translationX, translationY: 0 }));

test("a short pan reports the camera once, when it ends", async () => {
  const cameras = await getReportedCameras(
    "pan",
    createPanEvents([0, 0, 32, 64]),
  );

  expect(cameras).toMatchObject([
    { lon: expect.closeTo(viewport.lon - 64 * DEGREES_PER_DP) },
  ]);
});

test("a pan past the drawn margin also reports the camera on the way", async () => {
  const cameras = await getReportedCameras(
    "pan",
    createPanEvents([0, 0, 32, 200]),
  );

  expect(cameras).toHaveLength(2);
});

test("a pinch to four times the size zooms in two levels", async () => {
  const events = [1, 1, 2, 4].map((scale) => ({ scale }));

  const cameras = await getReportedCameras("pinch", events);

  expect(cameras.at(-1).zoom).toBeCloseTo(11);
});
