import { getMunicipality } from "@vardkase/domain/municipalities.js";
import { generateShelters } from "../data/generateShelters.js";

const REGISTER_PATH = "/arcgis/rest/services/Skyddsrum/FeatureServer/1/query";
const STATUS_PATH = "/ogc/features/v1/collections/US_civilProtectionSite/items";
const MAX_STATUS_PAGE_SIZE = 10_000;

let generatedShelters = null;

function getShelters(state) {
  return state.shelters ?? (generatedShelters ??= generateShelters());
}

/** Returns `shelter` as the register's service sends it. `municipalityName` overrides the code's name. */
export function createRegisterFeature(shelter) {
  return {
    attributes: {
      Skyddsrumsnr: shelter.id,
      Gatuadress: shelter.address || null,
      Kommunnamn:
        shelter.municipalityName ??
        getMunicipality(shelter.municipalityCode).name,
      AntalPlatser: shelter.capacity,
    },
    geometry: { x: shelter.lon, y: shelter.lat },
  };
}

function createStatusFeature({ id, isRestricted, lat, lon }) {
  return {
    type: "Feature",
    geometry: { type: "MultiPoint", coordinates: [[lon, lat]] },
    properties: {
      name: id,
      status: isRestricted ? 7 : 3,
      statustype: isRestricted ? "Tillfällig begränsning" : "Skyddsrum",
    },
  };
}

function getRegisterPage({ state, request: { query } }) {
  const shelters = getShelters(state).slice(
    0,
    state.servedRowCount ?? Infinity,
  );
  const start = Number(query.resultOffset);
  const end =
    start + Math.min(Number(query.resultRecordCount), state.maxRecordCount);
  if (query.outSR !== "4326" || start === state.failingOffset) {
    return { error: { code: 400, message: "Unable to complete operation." } };
  }
  return {
    features: shelters.slice(start, end).map(createRegisterFeature),
    ...(end < shelters.length && { exceededTransferLimit: true }),
  };
}

function getStatusPage({ state, request: { query } }) {
  const shelters = getShelters(state);
  const start = Number(query.startIndex);
  const end = start + Math.min(Number(query.limit), MAX_STATUS_PAGE_SIZE);
  return {
    type: "FeatureCollection",
    features: shelters.slice(start, end).map(createStatusFeature),
    numberMatched: shelters.length,
  };
}

/** Serves only the first `rowCount` rows of the register, as during its refill. Null serves all. */
function truncateShelters({ state }, rowCount = null) {
  state.servedRowCount = rowCount;
}

/** MCF's two shelter services. The full-size register is generated at the first request. */
export const authority = {
  name: "mcf-shelters",
  urlVariables: {
    MCF_SHELTERS_URL: REGISTER_PATH,
    MCF_SHELTER_STATUS_URL: STATUS_PATH,
  },
  createState: () => ({
    // Shelters that replace the generated ones.
    shelters: null,
    servedRowCount: null,
    maxRecordCount: 2000,
    // The resultOffset of a page that fails.
    failingOffset: null,
  }),
  routes: {
    [`GET ${REGISTER_PATH}`]: getRegisterPage,
    [`GET ${STATUS_PATH}`]: getStatusPage,
  },
  actions: { truncateShelters },
};
