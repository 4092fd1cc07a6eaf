const HOURS_PER_DAY = 24;

/** Options of createSituation: five current and one planned within 25 km of Sundsvall, and more further away. */
export const DEFAULT_SITUATIONS = [
  {
    types: ["accident", "laneClosure"],
    RoadNumber: "E4",
    LocationDescriptor:
      "E4 vid Trafikplats Birsta i riktning mot Timrå i Västernorrlands län (Y)",
    Message:
      "Olycka med en lastbil och två personbilar. Höger körfält är blockerat. Räddningstjänsten är på plats.",
    AffectedDirection: "En riktning",
    SeverityText: "Stor påverkan",
    line: [[17.3349, 62.4432]],
    startsInHours: -0.4,
    endsInHours: 1.5,
  },
  {
    types: ["roadwork", "closure"],
    RoadNumber: "Väg 562",
    LocationDescriptor:
      "Väg 562 mellan Kvissleby och Njurundabommen i båda riktningar i Västernorrlands län (Y)",
    Message:
      "Bron över Ljungan är avstängd för reparation. Omledning via E4.\nGående och cyklister kan passera.",
    SeverityText: "Mycket stor påverkan",
    line: [
      [17.3772, 62.2981],
      [17.3745, 62.2853],
      [17.3718, 62.2671],
    ],
    startsInHours: -6 * HOURS_PER_DAY,
    endsInHours: 40 * HOURS_PER_DAY,
  },
  {
    types: ["roadwork", "speedLimit"],
    RoadNumber: "E14",
    LocationDescriptor:
      "E14 från Nacksta till Stöde i båda riktningar i Västernorrlands län (Y)",
    Message:
      "Byte av mitträcke. Trafiken leds förbi arbetsplatsen med lots vardagar 07.00–16.00.",
    SeverityText: "Liten påverkan",
    line: [
      [17.2612, 62.3921],
      [17.1708, 62.3795],
      [17.0286, 62.3634],
      [16.8012, 62.3889],
      [16.5851, 62.4168],
    ],
    startsInHours: -20 * HOURS_PER_DAY,
    endsInHours: 75 * HOURS_PER_DAY,
    updatedInHours: -30,
  },
  {
    RoadName: "Bergsgatan",
    LocationDescriptor: "Bergsgatan vid Parkgatan",
    Message: "Ledningsarbete. Begränsad framkomlighet.",
    SeverityText: "Liten påverkan",
    line: [
      [17.2951, 62.3882],
      [17.3004, 62.3875],
    ],
    startsInHours: -3 * HOURS_PER_DAY,
    endsInHours: 9 * HOURS_PER_DAY,
  },
  {
    types: ["obstacle"],
    RoadNumber: "Väg 86",
    LocationDescriptor:
      "Väg 86 mellan Kovland och Indal i båda riktningar i Västernorrlands län (Y)",
    Message:
      "Snötyngda träd har fallit över vägen på flera ställen. Röjning pågår.",
    SeverityText: "Stor påverkan",
    line: [
      [17.1502, 62.4688],
      [17.1264, 62.5231],
      [17.0985, 62.5742],
    ],
    startsInHours: -2,
    endsInHours: 4,
  },
  {
    types: ["roadwork", "closure"],
    RoadNumber: "Väg 615",
    LocationDescriptor:
      "Väg 615 på Alnöbron i båda riktningar i Västernorrlands län (Y)",
    Message:
      "Bron stängs nattetid för besiktning. Utryckningsfordon släpps fram.",
    SeverityText: "Mycket stor påverkan",
    line: [
      [17.3871, 62.4331],
      [17.4062, 62.4312],
    ],
    startsInHours: 3 * HOURS_PER_DAY,
    endsInHours: 5 * HOURS_PER_DAY,
    updatedInHours: -50,
  },
  {
    types: ["restriction"],
    RoadNumber: "Väg 331",
    LocationDescriptor: "Väg 331 vid Viksjö i Västernorrlands län (Y)",
    Message: "Nedsatt bärighet på bron över Mjällån.",
    line: [[17.4235, 62.7712]],
    startsInHours: -90 * HOURS_PER_DAY,
    endsInHours: null,
  },
  {
    types: ["roadwork", "laneClosure"],
    RoadNumber: "E4",
    LocationDescriptor:
      "E4 på Högakustenbron i riktning mot Örnsköldsvik i Västernorrlands län (Y)",
    Message: "Underhåll av brons fogar. Ett körfält är öppet.",
    AffectedDirection: "En riktning",
    SeverityText: "Liten påverkan",
    line: [
      [17.9312, 62.7921],
      [17.9448, 62.8034],
    ],
    startsInHours: -10 * HOURS_PER_DAY,
    endsInHours: 20 * HOURS_PER_DAY,
  },
  {
    types: ["ferryCancelled"],
    Header: "Hemsöleden",
    LocationDescriptor: "Hemsöleden mellan Strinningen och Hemsön",
    Message:
      "Färjan är inställd på grund av hård vind. Nytt besked lämnas om två timmar.",
    line: [[18.0061, 62.7189]],
    startsInHours: -1,
    endsInHours: null,
  },
  {
    types: ["accident", "closure"],
    CountyNo: [23],
    RoadNumber: "E14",
    LocationDescriptor:
      "E14 vid Storlien i båda riktningar i Jämtlands län (Z)",
    Message: "En lastbil har vält. Vägen är avstängd under bärgningen.",
    SeverityText: "Mycket stor påverkan",
    line: [[12.1312, 63.3102]],
    startsInHours: -1.2,
    endsInHours: 3,
  },
  {
    types: ["roadwork", "laneClosure"],
    CountyNo: [2, 1],
    RoadNumber: "E4",
    LocationDescriptor:
      "E4 på Essingeleden i riktning mot Uppsala i Stockholms län (AB)",
    Message: "Beläggningsarbete. Räkna med köer i rusningstid.",
    SeverityText: "Stor påverkan",
    line: [
      [18.0071, 59.3051],
      [17.9982, 59.3213],
      [18.0093, 59.3352],
    ],
    startsInHours: -4 * HOURS_PER_DAY,
    endsInHours: 12 * HOURS_PER_DAY,
  },
  {
    types: ["accident"],
    CountyNo: [14],
    RoadNumber: "E6",
    LocationDescriptor:
      "E6 vid Kållered i riktning mot Malmö i Västra Götalands län (O)",
    Message: "Singelolycka. Fordonet står på vägrenen.",
    SeverityText: "Liten påverkan",
    line: [[12.0471, 57.6102]],
    startsInHours: -0.7,
    endsInHours: 1,
  },
  // The relay leaves these two out.
  { Suspended: true, RoadNumber: "Väg 622", Message: "Vilande arbete." },
  { types: ["ferryOnSchedule"], Header: "Isöleden", endsInHours: null },
];
