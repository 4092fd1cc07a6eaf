import { HOUR_MS, MINUTE_MS } from "@vardkase/domain/time.js";
import { formatStockholmTimestamp } from "../timestamps.js";

const PORTAL_URL = "https://www.krisinformation.se/";

/**
 * Returns a record in Krisinformation.se's format. `areas` holds `[type, description]` pairs.
 * Other options replace fields of the record.
 */
export function createPortalRecord({
  id = 1001,
  publishedAt,
  updatedAt = publishedAt,
  areas = [["Country", "Sverige"]],
  paragraphs = [],
  ...fields
}) {
  return {
    identifier: `${id}`,
    contentId: id,
    contentTypeName: "newspage",
    updated: formatStockholmTimestamp(updatedAt),
    published: formatStockholmTimestamp(publishedAt),
    headline: "Störningar i mobilnätet",
    preamble: "",
    bodyText: paragraphs.join("\n"),
    mobileBody: paragraphs.map((text) => `<p>${text}</p>`).join("\n"),
    imageLink: "",
    links: [],
    area: areas.map(([type, description]) => ({
      type,
      description,
      coordinate: null,
      coordinateObject: null,
    })),
    web: PORTAL_URL,
    language: "sv",
    event: "News",
    senderName: "",
    bodyLinks: [],
    isPinned: false,
    ...fields,
  };
}

export function createNewsArticles(now) {
  return [
    {
      id: 1304,
      publishedAt: now - 2 * HOUR_MS,
      updatedAt: now - 25 * MINUTE_MS,
      areas: [["County", "Västernorrlands län"]],
      headline: "Omkring 4 000 hushåll utan ström i Medelpad",
      preamble:
        "Tung snö har fått träd att falla över elledningar i Sundsvall, Timrå och Ånge. Elnätsbolagen räknar med att de flesta har ström igen under kvällen.",
      mobileBody:
        '<p>Kommunerna har öppnat trygghetspunkter där du kan värma dig, hämta vatten och ladda mobilen.</p><h2>Så håller du värmen</h2><ul><li>Samla alla i ett rum och stäng dörrarna.</li><li>Häng filtar för fönstren.</li><li>Släck levande ljus innan du somnar.</li></ul><p>Gå aldrig nära en nedfallen ledning. Ring <a href="https://www.sosalarm.se/">113 13</a> om du har frågor om läget.</p>',
      links: [
        { text: "Sundsvalls kommun", url: "https://sundsvall.se/" },
        { text: "Råd vid strömavbrott", url: PORTAL_URL },
      ],
    },
    {
      id: 1303,
      publishedAt: now - 7 * HOUR_MS,
      areas: [
        ["Country", "Sverige"],
        ["County", "Hallands län"],
      ],
      headline: "Koka dricksvattnet i delar av Halland",
      preamble:
        "Prover visar förhöjda halter av bakterier i det kommunala vattnet. Koka allt vatten som du ska dricka, laga mat med eller borsta tänderna i.",
      paragraphs: [
        "Vattnet ska koka tills det bubblar kraftigt. Det går bra att duscha och tvätta som vanligt.",
        "Rekommendationen gäller tills nya prover visar att vattnet är rent.",
      ],
      links: [
        { text: "Livsmedelsverket", url: "https://www.livsmedelsverket.se/" },
      ],
    },
    {
      id: 1301,
      publishedAt: now - 27 * HOUR_MS,
      headline: "Kortbetalningar fungerar igen efter störning",
      preamble:
        "Ett tekniskt fel gjorde det under några timmar svårt att betala med kort i hela landet. Felet är nu avhjälpt.",
      paragraphs: [
        "Det är bra att kunna betala på flera sätt. Ha gärna kontanter i små valörer hemma, så att det räcker till en veckas inköp.",
      ],
      links: [{ text: "Riksbanken", url: "https://www.riksbank.se/" }],
    },
  ].map(createPortalRecord);
}
