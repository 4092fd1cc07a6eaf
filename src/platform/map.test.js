import { fireEvent, screen } from "@testing-library/react-native";
import { SECOND_MS } from "@vardkase/domain/time.js";
import { Modal, Platform } from "react-native";
import { PIN_BITMAPS } from "~/assets/pins";
import { createFakeServices } from "../../dev/services/createFakeServices";
import { createFireRiskPayload } from "../../dev/testing/fireRiskFixtures";
import {
  createAreaWarning,
  createRing,
  INLAND_POINT,
} from "../../dev/testing/mapFixtures";
import { mapViewMethods } from "../../dev/testing/mapsLibraryMock";
import { openTab, pressControl, renderApp } from "../../dev/testing/renderApp";
import { createShelterPayload } from "../../dev/testing/shelterFixtures";
import { advanceTime } from "../../dev/testing/startRuntime";
import { createTrafficItem } from "../../dev/testing/trafficFixtures";
import { createMapService } from "./map";
import { DARK_MAP_STYLE } from "./mapGoogle/mapStyles";

jest.mock("react-native-maps", () =>
  require("../../dev/testing/mapsLibraryMock"),
);

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
const BITMAP_PROP = Platform.select({ android: "image", ios: "icon" });
const INLAND_COORDINATE = {
  latitude: INLAND_POINT.lat,
  longitude: INLAND_POINT.lon,
};

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = {
    ...createFakeServices(),
    map: createMapService({ hasApiKey: true }),
  };
});

// The map's content is hidden from screen readers.
const queryMapElements = (testId) =>
  screen.queryAllByTestId(testId, { includeHiddenElements: true });
const getMapView = () => queryMapElements("map-google")[0];
const findMarker = (bitmapName) =>
  queryMapElements("google-marker").find(
    ({ props }) => props[BITMAP_PROP] === PIN_BITMAPS[bitmapName],
  );

async function emitMapEvent(propName, nativeEvent) {
  fireEvent(getMapView(), propName, { nativeEvent });
  await advanceTime();
}

async function openMap(settings) {
  await renderApp(services, settings);
  await openTab("Karta");
  await emitMapEvent("mapReady");
}

describe("the props that the library gets", () => {
  test("the provider is Google, on the municipality, without the SDK's own location", async () => {
    services.location.position = INLAND_POINT;

    await openMap();

    const { provider, initialCamera, showsUserLocation } = getMapView().props;
    expect(provider).toBe("google");
    expect(initialCamera.center.longitude).toBeCloseTo(17.31, 1);
    expect(showsUserLocation).toBeUndefined();
    expect(findMarker("position").props.coordinate).toEqual(INLAND_COORDINATE);
  });

  test("the dark theme sets the dark style", async () => {
    await openMap({ theme: "dark" });

    expect(getMapView().props.customMapStyle).toBe(DARK_MAP_STYLE);
  });

  test("a warning is an untappable polygon with its hole, and a line, in its level's colour", async () => {
    const rings = [0.2, 0.1].map((radius) => createRing(INLAND_POINT, radius));
    const geometries = [
      { type: "Polygon", coordinates: rings },
      {
        type: "LineString",
        coordinates: [
          [17.5, 62.3],
          [17.6, 62.5],
        ],
      },
    ];
    services.relay.setItems("weather", [
      createAreaWarning({
        geometry: { type: "GeometryCollection", geometries },
      }),
    ]);

    await openMap();

    const [outline, hole] = rings.map((ring) =>
      ring.map(([longitude, latitude]) => ({ latitude, longitude })),
    );
    expect(queryMapElements("google-polygon")[0].props).toMatchObject({
      coordinates: outline,
      holes: [hole],
      tappable: false,
      fillColor: expect.stringMatching(/^#ff922b/),
    });
    expect(queryMapElements("google-polyline")[0].props.strokeColor).toBe(
      "#d9480f",
    );
  });

  test("a changed polygon with as many vertices is mounted anew, since iOS would not update it", async () => {
    services.relay.setItems("weather", [createAreaWarning()]);
    await openMap();
    await emitMapEvent("mapLoaded");
    const oldPolygon = queryMapElements("google-polygon")[0];

    const geometry = {
      type: "Polygon",
      coordinates: [createRing(INLAND_POINT, 0.15)],
    };
    services.relay.setItems("weather", [createAreaWarning({ geometry })]);
    await advanceTime(301 * SECOND_MS);

    expect(queryMapElements("google-polygon")[0] === oldPolygon).toBe(false);
  });

  test("the fire risk layer is polygons in the colour of today's index", async () => {
    services.relay.setPayload("fire-risk", createFireRiskPayload());
    await openMap();

    await pressControl("Brandrisk");

    const colors = queryMapElements("google-polygon").map(({ props }) =>
      props.fillColor.slice(0, 7),
    );
    expect(new Set(colors)).toEqual(new Set(["#e03131"]));
  });

  test("a cluster is a centred bitmap with no child view", async () => {
    services.relay.setPayload("shelters", createShelterPayload([{}, {}, {}]));

    await openMap();

    const { anchor, tracksViewChanges, children } =
      findMarker("shelters_3").props;
    expect({ anchor, tracksViewChanges, children }).toEqual({
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
    });
  });
});

describe("the events that the library sends", () => {
  beforeEach(() => services.relay.setItems("weather", [createAreaWarning()]));

  test.each(["press", "poiClick"])(
    "a %s inside an area opens its sheet",
    async (eventName) => {
      await openMap();

      await emitMapEvent(eventName, { coordinate: INLAND_COORDINATE });

      expect(screen.getByTestId("map-pin-sheet")).toHaveTextContent(/Snöfall/);
    },
  );

  test("a marker's press opens the marker, also when it then bubbles up to the map", async () => {
    services.relay.setItems("traffic", [createTrafficItem()]);
    await openMap();
    const mapView = getMapView();

    fireEvent.press(findMarker("roadwork"));
    fireEvent.press(mapView, {
      nativeEvent: { action: "marker-press", coordinate: INLAND_COORDINATE },
    });

    expect(screen.getByTestId("map-pin-sheet")).toHaveTextContent(/Vägarbete/);
  });

  test("a cluster's list and a member's sheet share one modal, as iOS needs", async () => {
    services.relay.setPayload(
      "shelters",
      createShelterPayload([{}, { address: "Kajen 1" }]),
    );
    await openMap();
    fireEvent.press(findMarker("shelters_2"));
    const modal = screen.UNSAFE_getByType(Modal);

    await pressControl(/Kajen 1/);

    expect(screen.getByText("Vägbeskrivning")).toBeVisible();
    expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
  });

  test("a finished pan redraws the overlays and is not sent back to the map", async () => {
    await openMap();
    mapViewMethods.getCamera.mockResolvedValue({
      center: { latitude: 55.6, longitude: 13 },
      zoom: 12,
    });

    await emitMapEvent("regionChangeComplete");

    expect(queryMapElements("google-polygon")).toHaveLength(0);
    expect(mapViewMethods.animateCamera).not.toHaveBeenCalled();
  });
});

describe("the camera commands", () => {
  function setReducedMotion(isReduced) {
    services.appearance.subscribeReducedMotion = (handler) => {
      handler(isReduced);
      return () => {};
    };
  }

  beforeEach(() => setReducedMotion(false));

  test("a cluster's press animates to its members", async () => {
    services.relay.setPayload(
      "shelters",
      createShelterPayload([INLAND_POINT, { ...INLAND_POINT, lon: 16.91 }]),
    );
    await openMap();

    fireEvent.press(findMarker("shelters_2"));

    const [[{ center, zoom }]] = mapViewMethods.animateCamera.mock.calls;
    expect(center.longitude).toBeCloseTo(16.905, 3);
    expect(zoom).toBeGreaterThan(14);
  });

  test("a move before the map is ready waits for it", async () => {
    await renderApp(services);
    await openTab("Karta");
    await pressControl("Zooma in");
    expect(mapViewMethods.animateCamera).not.toHaveBeenCalled();

    await emitMapEvent("mapReady");

    expect(mapViewMethods.animateCamera.mock.calls).toMatchObject([
      [{ zoom: 10 }, {}],
    ]);
  });

  test("with reduced motion the camera jumps", async () => {
    setReducedMotion(true);
    await openMap();

    await pressControl("Zooma ut");

    expect(mapViewMethods.setCamera.mock.calls).toMatchObject([[{ zoom: 8 }]]);
  });
});

describe("the simplified map", () => {
  test("is used without a key, and Google's is never mounted", async () => {
    services.map = createMapService({ hasApiKey: false });
    await renderApp(services);

    await openTab("Karta");

    expect(queryMapElements("map-google")).toHaveLength(0);
    expect(screen.getByText("Förenklad karta")).toBeVisible();
  });

  test("replaces a map that does not load in time, until the user tries again", async () => {
    await openMap();
    await advanceTime(LOAD_TIMEOUT_MS);
    expect(queryMapElements("map-svg")).toHaveLength(1);

    await pressControl(/Förenklad karta/);
    await pressControl("Hämta bakgrundskartan igen");

    expect(queryMapElements("map-google")).toHaveLength(1);
  });

  test("does not replace a map that has loaded", async () => {
    await openMap();

    await emitMapEvent("mapLoaded");
    await advanceTime(LOAD_TIMEOUT_MS);

    expect(screen.queryByText("Förenklad karta")).toBeNull();
  });

  test("does not replace a map that was hidden while it loaded", async () => {
    await openMap();

    await openTab("Hem");
    await advanceTime(LOAD_TIMEOUT_MS);
    await openTab("Karta");

    expect(queryMapElements("map-google")).toHaveLength(1);
  });
});
