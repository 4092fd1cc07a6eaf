import { getCounty, getCountyCode } from "@vardkase/domain/municipalities.js";
import {
  createBurnBanRow,
  createBurnBanRows,
  NO_BAN_STATUS,
} from "../data/burnBans.js";
import { findNearestCenter } from "../data/fireRiskForecast.js";
import { formatStockholmTimestamp } from "../timestamps.js";

const POINT_BASE_PATH = "/FireProhibition";

export const BURN_BAN_PATHS = {
  query: "/FeatureServer/0/query",
  point: `${POINT_BASE_PATH}/sv/:lat/:lon`,
};

function serveQuery({ state: { rows, pageSize, error }, request }) {
  if (error) return { error };
  const offset = Number(request.query.resultOffset ?? 0);
  return {
    features: rows
      .slice(offset, offset + pageSize)
      .map((attributes) => ({ attributes })),
    ...(offset + pageSize < rows.length && { exceededTransferLimit: true }),
  };
}

function formatLocalTime(timestamp) {
  return timestamp ? formatStockholmTimestamp(timestamp).slice(0, 19) : null;
}

function servePoint({ state, request: { params } }) {
  const { code } = findNearestCenter({
    lat: Number(params.lat),
    lon: Number(params.lon),
  });
  const row = state.rows.find(({ KKOD }) => KKOD === code);
  // The real service swaps the two names.
  return {
    county: row?.KOMMUNNAMN,
    municipality: getCounty(getCountyCode(code)).name,
    fireProhibition: row && {
      status: row.STATUS,
      startDate: formatLocalTime(row.STARTDATUM),
      revisionDate: formatLocalTime(row.REVDATUM),
      description: row.BESKRIVNIN,
      authority: row.BESL_MYND,
      url: row.URL,
    },
  };
}

/** Gives the municipality `code` a status text, which need not be a known one. */
function setBurnBan(
  { state, now },
  { code = "2281", status = "Eldningsförbud", description } = {},
) {
  const row = createBurnBanRow({ code, status, description, startsAt: now });
  state.rows = [...state.rows.filter(({ KKOD }) => KKOD !== code), row];
}

function endBurnBan(context, { code } = {}) {
  setBurnBan(context, { code, status: NO_BAN_STATUS });
}

/** MCF's two burning ban services. Neither has been recorded: the layouts follow published clients. */
export const authority = {
  name: "mcf-bans",
  urlVariables: {
    MCF_BURN_BAN_URL: BURN_BAN_PATHS.query,
    MCF_BURN_BAN_POINT_URL: POINT_BASE_PATH,
  },
  createState: ({ scenario, now }) => ({
    rows: createBurnBanRows({ hasBans: scenario !== "no-warnings", now }),
    pageSize: 2000,
    error: null,
  }),
  routes: {
    [`GET ${BURN_BAN_PATHS.query}`]: serveQuery,
    [`GET ${BURN_BAN_PATHS.point}`]: servePoint,
  },
  actions: { setBurnBan, endBurnBan },
};
