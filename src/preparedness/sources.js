/** The date of the last change to the checklists, signals, guides or numbers. */
export const CONTENT_VERSION = "2027-01-10";

const MCF_SV = "https://www.mcf.se/sv/rad-till-privatpersoner";
const MCF_EN = "https://www.mcf.se/en/advice-for-individuals";

const URLS_BY_SOURCE_ID = {
  homePreparedness: {
    sv: `${MCF_SV}/hemberedskap---preppa-for-en-vecka/`,
    en: `${MCF_EN}/home-preparedness--prepping-for-at-least-a-week/basics-of-home-emergency-preparedness/`,
  },
  brochure: {
    sv: `${MCF_SV}/broschyren-om-krisen-eller-kriget-kommer/`,
    en: `${MCF_EN}/the-brochure-in-case-of-crisis-or-war/`,
  },
  outdoorWarning: {
    sv: `${MCF_SV}/skyddsrum-utrymning-och-varningssystem/viktigt-meddelande-till-allmanheten-vma-och-andra-varningar/utomhusvarning--hesa-fredrik/`,
    en: `${MCF_EN}/civil-defence-shelters-evacuation-and-warning-systems/public-service-announcement-and-other-varnings/`,
  },
  evacuation: {
    sv: `${MCF_SV}/skyddsrum-utrymning-och-varningssystem/`,
    en: "https://www.krisinformation.se/en/hazards-and-risks/shelters-evacuation-and-warning-systems/evacuation",
  },
  crisisPortal: {
    sv: "https://www.krisinformation.se/",
    en: "https://www.krisinformation.se/en",
  },
  foodAgency: {
    sv: "https://www.livsmedelsverket.se/beredskap/hemberedskap-privatperson",
  },
  centralBank: { sv: "https://www.riksbank.se/" },
  sosAlarm: { sv: "https://www.sosalarm.se/" },
};

/** Returns the page of the source `sourceId` in `language`, or else in Swedish. */
export function getSourceUrl(sourceId, language) {
  const urls = URLS_BY_SOURCE_ID[sourceId];
  return urls[language] ?? urls.sv;
}
