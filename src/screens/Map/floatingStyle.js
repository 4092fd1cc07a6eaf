/** Lifts a control off the map: by a shadow on the light one, and by a hairline on the dark one. */
export const FLOATING_STYLE = {
  boxShadow:
    "0 1px 6px rgba(13, 20, 29, 0.28), 0 0 0 1px rgba(159, 178, 201, 0.25)",
};
