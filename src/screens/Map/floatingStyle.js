/** Separates a control from the map: by a shadow in the light theme, and by a 1 dp outline in the dark one. */
export const FLOATING_STYLE = {
  boxShadow:
    "0 1px 6px rgba(13, 20, 29, 0.28), 0 0 0 1px rgba(159, 178, 201, 0.25)",
};
