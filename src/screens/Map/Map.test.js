import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { MINUTE_MS } from "@vardkase/domain/time.js";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import { createFireRiskPayload } from "../../../dev/testing/fireRiskFixtures";
import { createVma, getIsoTime } from "../../../dev/testing/fixtures";
import { getSvgMapProps, tapMap } from "../../../dev/testing/mapControls";
import {
  createAreaWarning,
  createPolicePin,
  INLAND_POINT,
} from "../../../dev/testing/mapFixtures";
import { openMap, openViewList } from "../../../dev/testing/openMap";
import {
  openTab,
  pressControl,
  renderApp,
} from "../../../dev/testing/renderApp";
import { createShelterPayload } from "../../../dev/testing/shelterFixtures";
import { advanceTime } from "../../../dev/testing/startRuntime";
import { createTrafficItem } from "../../../dev/testing/trafficFixtures";

let services;

beforeEach(() => {
  services = createFakeServices();
  services.relay.setPayload("fire-risk", createFireRiskPayload());
  services.relay.setPayload("shelters", createShelterPayload([{}]));
});

const getMarkerLayers = () =>
  getSvgMapProps().overlays.markers.map(({ layer }) => layer);

describe("areas and pins", () => {
  test("an area opens a sheet that leads to Item detail", async () => {
    services.relay.setItems("weather", [createAreaWarning()]);
    await openMap(services);

    await tapMap(INLAND_POINT);
    await pressControl("Visa detaljer");

    expect(
      within(screen.getByTestId("item-detail-screen")).getByText("Snöfall"),
    ).toBeVisible();
  });

  test("a shelter's pin opens a sheet that leads to Directions", async () => {
    services.relay.setPayload("shelters", createShelterPayload([INLAND_POINT]));
    await openMap(services);

    await tapMap(INLAND_POINT);
    await pressControl("Vägbeskrivning");

    expect(services.linking.openedUrls).toEqual([
      expect.stringContaining("62.45"),
    ]);
  });

  test("police events that share a point open as a list", async () => {
    services.relay.setItems(
      "police",
      ["Brand", "Stöld"].map((eventType) =>
        createPolicePin(INLAND_POINT, { eventType }),
      ),
    );
    await openMap(services);

    await tapMap(INLAND_POINT);

    expect(
      screen.getByRole("header", { name: "2 på samma plats" }),
    ).toBeVisible();
    expect(screen.getAllByText(/Ungefärlig plats/)).toHaveLength(2);
  });

  test("a VMA that is withdrawn leaves the map and its open sheet", async () => {
    services.relay.setItems("vma", [createVma()]);
    await openMap(services);
    await tapMap(INLAND_POINT);
    expect(screen.getByTestId("map-pin-sheet")).toBeVisible();

    services.relay.setItems("vma", [
      createVma({ id: "vma:cancel", level: "none", endedAt: getIsoTime() }),
    ]);
    await advanceTime(MINUTE_MS);

    expect(screen.queryByTestId("map-pin-sheet")).toBeNull();
    expect(getSvgMapProps().overlays.areas).toEqual([]);
  });

  test("the list of overlapping warnings closes when they end, and stays closed", async () => {
    const warnings = ["smhi:1:1", "smhi:2:1"].map((incidentId) =>
      createAreaWarning({ incidentId }),
    );
    services.relay.setItems("weather", warnings);
    await openMap(services);
    await tapMap(INLAND_POINT);
    expect(screen.getByTestId("map-list-sheet")).toBeVisible();

    for (const items of [[], warnings]) {
      services.relay.setItems("weather", items);
      await advanceTime(5 * MINUTE_MS);

      expect(screen.queryByTestId("map-list-sheet")).toBeNull();
    }
  });

  test("the list holds what is in view and nothing else", async () => {
    services.relay.setItems("weather", [createAreaWarning()]);
    services.relay.setItems(
      "traffic",
      [5, 300].map((distanceKm) => createTrafficItem({ distanceKm })),
    );
    await openMap(services);

    await openViewList();

    const rows = screen.getAllByTestId("map-list-row");
    expect(rows).toHaveLength(3);
    [/Snöfall/, /Kilometer 5/, /Storgatan 24/].forEach((text, index) =>
      expect(rows[index]).toHaveTextContent(text),
    );
  });

  test("a layer that is turned off stays off after a restart", async () => {
    services.relay.setItems("traffic", [createTrafficItem()]);
    await openMap(services);

    await pressControl("Trafik");
    await openMap(services);

    expect(getMarkerLayers()).toEqual(["shelters"]);
  });
});

describe("the camera", () => {
  test("opens on the municipality, and moves to the position only on request", async () => {
    services.location.position = INLAND_POINT;
    await openMap(services);
    expect(getSvgMapProps().viewport.lon).toBeCloseTo(17.31, 1);

    await pressControl("Visa min plats");

    expect(getSvgMapProps().viewport).toMatchObject({
      ...INLAND_POINT,
      zoom: 14,
    });
  });

  test("the locate button offers the system settings when location is denied", async () => {
    services.location.condition = "denied";
    await openMap(services);

    await pressControl("Visa min plats");
    await pressControl("Öppna telefonens inställningar");

    expect(services.linking.openSettingsCount).toBe(1);
  });

  test("Show on map frames the item and turns its layer on", async () => {
    const item = createTrafficItem({
      distanceKm: 300,
      validFrom: getIsoTime(1),
    });
    services.relay.setItems("traffic", [item]);
    await openMap(services);
    await pressControl("Trafik");
    act(() =>
      services.linking.receiveUrl(`vardkase://item/${item.incidentId}`),
    );
    await advanceTime(1000);

    await pressControl("Visa på karta");

    const { viewport, overlays } = getSvgMapProps();
    expect(viewport.lat).toBeCloseTo(item.geometry.coordinates[1]);
    expect(overlays.selectedMarker.member.id).toBe(item.id);
    expect(screen.getByRole("button", { name: "Trafik" })).toBeSelected();
  });

  test("Shelters opens the map on the chosen shelter", async () => {
    services.relay.setPayload("shelters", createShelterPayload([INLAND_POINT]));
    await renderApp(services);
    await openTab("Skyddsrum");

    fireEvent.press(screen.getByHintText("Visar skyddsrummet på kartan"));

    const { viewport, overlays } = getSvgMapProps();
    expect(viewport).toMatchObject({ ...INLAND_POINT, zoom: 17 });
    expect(overlays.selectedMarker.type).toBe("shelter");
  });
});

describe("data that is not current", () => {
  test("with current data the list says that no warning is in view", async () => {
    await openMap(services);

    await openViewList();

    expect(screen.getByText("Inga varningar i kartbilden.")).toBeVisible();
  });

  test("offline, the map and its list say that warnings may be missing", async () => {
    await renderApp(services);
    services.connectivity.isOnline = false;
    await openMap(services);
    expect(screen.getByText("Offline – visar data från 14:32")).toBeVisible();
    expect(screen.getByText("Varningar kan saknas")).toBeVisible();

    await openViewList();

    expect(
      screen.getByText(/Appen vet inte om det finns varningar/),
    ).toBeVisible();
    expect(screen.queryByText(/^Inga /)).toBeNull();
  });

  test("while the warnings load, the map says so", async () => {
    services.relay.fault = "stalled";

    await openMap(services);

    expect(screen.getByText("Hämtar varningar …")).toBeVisible();
  });
});
