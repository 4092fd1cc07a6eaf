/** Returns the actions that tests and screenshots share. Controls are named by their catalogue key. */
export function createControls(page) {
  const translate = (key, values) =>
    page.evaluate(
      (parameters) => window.vardkase.i18n.t(...parameters),
      [key, values],
    );
  const press = async (key, role = "button") =>
    page
      .getByRole(role, { name: await translate(key) })
      .last()
      .click();

  return {
    page,
    translate,
    press,
    openTab: (name) => press(`common.tab.${name}`, "tab"),
    waitForDataset: (name) =>
      page.waitForFunction(
        (datasetName) =>
          window.vardkase.stores.datasets.getState()[datasetName].isSettled,
        name,
      ),
    goOffline: () => page.context().setOffline(true),
    scrollToEnd: () =>
      page.evaluate(() =>
        document.querySelectorAll("div").forEach((element) => {
          if (getComputedStyle(element).overflowY === "auto")
            element.scrollTop = element.scrollHeight;
        }),
      ),
  };
}
