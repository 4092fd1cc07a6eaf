import { act, screen, within } from "@testing-library/react-native";
import { getChecklist } from "~/preparedness/checklists";
import { createFakeServices } from "../../../dev/services/createFakeServices";
import {
  getTab,
  openTab,
  pressControl,
  renderApp,
} from "../../../dev/testing/renderApp";

let services;

// Every test is a first start in airplane mode.
beforeEach(() => {
  services = createFakeServices();
  services.connectivity.isOnline = false;
});

async function openPrepare() {
  const runtime = await renderApp(services);
  await openTab("Beredskap");
  return runtime;
}

async function tickItems(checklistTitle, itemTexts) {
  await pressControl(checklistTitle);
  for (const itemText of itemTexts) await pressControl(itemText, "checkbox");
}

async function editHousehold(buttonLabels) {
  for (const label of ["1 vuxen", ...buttonLabels, "Klar"])
    await pressControl(label);
}

const getTickedItems = () =>
  screen.queryAllByRole("checkbox", { checked: true });

test("acceptance check 10: three ticked items are still ticked after a restart, with the correct fraction", async () => {
  const itemTexts = [
    "Dricksvatten",
    "Dunkar med lock",
    "Kastrull att koka vatten i",
  ];
  await openPrepare();
  await tickItems("Vatten", itemTexts);

  await openPrepare();

  expect(screen.getByText("3 av 42 klara")).toBeVisible();
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 7 });
  expect(
    within(screen.getByTestId("prepare-checklist-water")).getByText("3 av 4"),
  ).toBeVisible();
  await pressControl("Vatten");
  expect(getTickedItems()).toEqual(
    itemTexts.map((name) => screen.getByRole("checkbox", { name })),
  );
});

test("a tick survives a change of language", async () => {
  const { stores } = await openPrepare();
  await tickItems("Vatten", ["Dricksvatten"]);

  await act(() => stores.settings.getState().update({ language: "en" }));

  expect(
    screen.getByRole("checkbox", { name: "Drinking water" }),
  ).toBeChecked();
});

test("a tick that cannot be saved stays on screen, and the app says so", async () => {
  await openPrepare();
  services.disk.isFull = true;

  await tickItems("Vatten", ["Dricksvatten"]);

  expect(getTickedItems()).toHaveLength(1);
  expect(screen.getByText(/kunde inte sparas/)).toBeOnTheScreen();
});

test("a tick made on a full disk is saved once there is space and the user returns to the app", async () => {
  await openPrepare();
  services.disk.isFull = true;
  await tickItems("Vatten", ["Dricksvatten"]);

  await act(() => services.appState.setForeground(false));
  services.disk.isFull = false;
  await act(() => services.appState.setForeground(true));

  await openPrepare();
  expect(screen.getByText("1 av 42 klara")).toBeVisible();
});

test.each([
  ["Nollställ", 0],
  ["Avbryt", 1],
])(
  "answering %s to the reset question leaves %i ticks",
  async (answer, expectedCount) => {
    await openPrepare();
    await tickItems("Vatten", ["Dricksvatten"]);

    await pressControl("Nollställ listan");
    await pressControl(answer);

    expect(getTickedItems()).toHaveLength(expectedCount);
  },
);

test("the household's size sets the amounts of water and cash", async () => {
  await openPrepare();

  await editHousehold(["Fler vuxna", "Fler barn"]);

  await pressControl("Vatten");
  expect(screen.getByText("63–105 liter")).toBeVisible();
  await pressControl("Tillbaka");
  await pressControl("Kontanter");
  expect(screen.getByText("Cirka 2 000 kr")).toBeVisible();
});

test("the pets list counts only for a household with pets", async () => {
  await openPrepare();
  await tickItems("Husdjur", ["Vatten till djuren"]);
  await pressControl("Tillbaka");
  expect(screen.getByText("0 av 42 klara")).toBeVisible();

  await editHousehold(["Fler husdjur"]);

  expect(screen.getByText("1 av 47 klara")).toBeVisible();
});

test("a list shares its unticked items with their amounts", async () => {
  await openPrepare();
  await tickItems("Vatten", ["Dunkar med lock", "Vattenflaskor i frysen"]);

  await pressControl("Dela inköpslista");

  expect(services.linking.sharedMessages).toEqual([
    "Inköpslista för hemberedskap (1 vuxen)\n\nVatten\n• Dricksvatten: 21–35\u00a0liter\n• Kastrull att koka vatten i",
  ]);
});

test("the overall shopping list leaves out complete lists and the uncounted pets list", async () => {
  const { stores } = await openPrepare();
  await act(() =>
    getChecklist("water").itemIds.forEach(
      stores.preparedness.getState().toggleItem,
    ),
  );

  await pressControl("Dela inköpslista");

  const [, ...sections] = services.linking.sharedMessages[0].split("\n\n");
  expect(sections.map((section) => section.split("\n")[0])).toEqual([
    "Mat",
    "Värme",
    "Information",
    "Kontanter",
    "Medicin och första hjälpen",
    "Hygien och toalett",
    "Väska för utrymning",
  ]);
});

test("Home leads to the numbers, each of which opens as a tel: link", async () => {
  await renderApp(services);
  await pressControl("Viktiga nummer");

  for (const number of ["112", "113 13", "114 14", "1177"])
    await pressControl(number);

  expect(services.linking.openedUrls).toEqual([
    "tel:112",
    "tel:11313",
    "tel:11414",
    "tel:1177",
  ]);
});

test("Home leads offline to the signals and the date of the next test", async () => {
  await renderApp(services);

  await pressControl("Signaler och råd");

  expect(
    screen.getByText("7 sekunder ton, 14 sekunder tyst, i ungefär 2 minuter"),
  ).toBeVisible();
  expect(screen.getByText("Måndag 1 mars kl. 15:00")).toBeVisible();
});

test("a signal leads to its guide, and the guide to the Shelters tab", async () => {
  await renderApp(services);
  await pressControl("Signaler och råd");

  await pressControl("Flyglarm");
  expect(screen.getByText("Gå till närmaste skyddsrum")).toBeVisible();
  await pressControl("Hitta skyddsrum");

  expect(getTab("Skyddsrum")).toBeSelected();
});

test("a guide says that it is the app's own summary and links to the authority", async () => {
  await openPrepare();
  await pressControl("Vid höjd beredskap");

  await pressControl("Om krisen eller kriget kommer", "link");

  expect(screen.getByText(/Vårdkases egen sammanfattning/)).toBeVisible();
  expect(services.linking.openedUrls).toEqual([
    expect.stringContaining("https://www.mcf.se/sv/"),
  ]);
});
