function createPolygon(ring) {
  return { type: "Polygon", coordinates: [[...ring, ring[0]]] };
}

/** Options of createSmhiWarning for the warnings of the default scenario. */
export const DEFAULT_WARNINGS = [
  { id: 101, publishedHoursAgo: 0.8 },
  {
    id: 102,
    level: "yellow",
    event: { sv: "Plötslig ishalka", en: "Black ice", code: "BLACK_ICE" },
    areaName: {
      sv: "Södra Norrlands kustland",
      en: "The coast of southern Norrland",
    },
    areaIds: [21, 22],
    // prettier-ignore
    geometry: createPolygon([
      [16.75, 60.62], [17.35, 60.66], [17.22, 61.05], [17.25, 61.5], [17.52, 61.72],
      [17.45, 62.05], [17.6, 62.4], [17.2, 62.52], [16.7, 62.3], [16.45, 61.75], [16.4, 61.1],
    ]),
    sections: {
      HAPPENS: {
        sv: "Mildare luft drar in och regn faller på kalla vägbanor, där det fryser till is.",
        en: "Milder air moves in and rain falls on cold roads, where it freezes.",
      },
      AFFECT: {
        sv: "Räkna med längre restid och håll avstånd.\nAnvänd broddar om du går ut.",
        en: "Allow more time for your journey and keep your distance.\nWear ice grips if you go out.",
      },
    },
    publishedHoursAgo: 1.6,
    startsInHours: 22,
    endsInHours: 32,
  },
  {
    id: 103,
    level: "orange",
    event: { sv: "Vind", en: "Wind", code: "WIND" },
    areaName: {
      sv: "Bohuslän och norra Halland",
      en: "Bohuslän and northern Halland",
    },
    areaIds: [13, 14],
    // prettier-ignore
    geometry: createPolygon([
      [11.1, 58.95], [11.55, 58.9], [11.95, 58.4], [12.2, 57.85], [12.45, 57.3],
      [12.45, 57.0], [12.15, 57.08], [11.8, 57.45], [11.55, 57.85], [11.2, 58.35],
    ]),
    sections: {
      HAPPENS: {
        sv: "Västliga stormbyar på 28–31 m/s väntas längs kusten.",
        en: "Westerly gusts of 28–31 m/s are expected along the coast.",
      },
      AFFECT: {
        sv: "Stanna inomhus och håll dig borta från skog.\nSurra eller ta in lösa föremål.\nBroar kan stängas och färjor ställas in.",
        en: "Stay indoors and keep away from forests.\nSecure loose objects or bring them in.\nBridges may close and ferries may be cancelled.",
      },
    },
    publishedHoursAgo: 3.2,
    endsInHours: 9,
  },
  {
    id: 104,
    level: "yellow",
    event: { sv: "Snöfall", en: "Snow", code: "SNOW" },
    areaName: { sv: "Östra Svealand", en: "Eastern Svealand" },
    areaIds: [1, 3],
    // prettier-ignore
    geometry: createPolygon([
      [17.6, 59.1], [18.3, 59.05], [18.75, 59.4], [19.0, 59.8], [18.6, 60.25],
      [17.95, 60.45], [17.4, 60.1], [17.35, 59.55],
    ]),
    sections: {
      HAPPENS: {
        sv: "Täta snöbyar från havet kan ge 10–15 cm snö.",
        en: "Heavy snow showers from the sea may bring 10–15 cm of snow.",
      },
      AFFECT: {
        sv: "Det kan bli halt och trögt i trafiken. Ge dig av i god tid.",
        en: "Roads may be slippery and traffic slow. Leave in good time.",
      },
    },
    publishedHoursAgo: 4.5,
    endsInHours: 12,
  },
  {
    id: 105,
    level: "yellow",
    event: { sv: "Kuling till havs", en: "Gale at sea", code: "WIND_SEA" },
    areaName: { sv: "Norra Bottenhavet", en: "Northern Sea of Bothnia" },
    areaIds: [43],
    // prettier-ignore
    geometry: createPolygon([
      [17.6, 61.9], [21.0, 61.9], [20.9, 62.6], [20.4, 63.1], [19.3, 63.2], [18.4, 62.75], [17.75, 62.3],
    ]),
    sections: {
      INCIDENT: {
        sv: "Nordost 17–21 m/s, avtagande mot slutet av perioden.",
        en: "Northeast 17–21 m/s, easing towards the end of the period.",
      },
    },
    publishedHoursAgo: 2.4,
  },
  {
    id: 106,
    level: "none",
    event: {
      sv: "Risk för vattenbrist",
      en: "Risk of water shortage",
      code: "WATER_SHORTAGE",
    },
    areaName: { sv: "Västra Medelpad" },
    // prettier-ignore
    geometry: createPolygon([
      [14.85, 62.3], [15.6, 62.2], [16.6, 62.2], [16.85, 62.45], [16.5, 62.7], [15.6, 62.68], [14.9, 62.58],
    ]),
    sections: {
      INCIDENT: {
        sv: "Grundvattnet ligger mycket under det normala i små magasin.",
        en: "Groundwater is far below normal in small aquifers.",
      },
      AFFECT: {
        sv: "Spara på vattnet om du har egen brunn.",
        en: "Save water if you have your own well.",
      },
    },
    publishedHoursAgo: 75,
    startsInHours: -80,
    endsInHours: null,
  },
];
