/** Lifts a control off the map. */
export const FLOATING_STYLE = { boxShadow: "0 1px 6px rgba(13, 20, 29, 0.28)" };

/** Text on the map grows less than in a sheet, where the same facts are, so that some map is left. */
export const MAX_FONT_SCALE = 1.3;
