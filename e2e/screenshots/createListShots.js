/** Returns the shots of a list in the states that every list has. `show` opens the list. */
export function createListShots(name, show) {
  return [
    { name, show },
    { name: `${name}-loading`, network: "stalled", show },
    { name: `${name}-source-error`, scenario: "outage", show },
    {
      name: `${name}-offline`,
      async show(controls) {
        await show(controls);
        await controls.goOffline();
      },
    },
  ];
}
