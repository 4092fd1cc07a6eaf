// Joins the restrictions and encodes the register, which would occupy the event loop for half a second.
import { parentPort, workerData } from "node:worker_threads";
import { encodeShelterRegister } from "@vardkase/domain/shelters/encodeRegister.js";

// restrictedIds is null when the restrictions are unknown.
const { shelters, restrictedIds } = workerData;
const restrictedIdSet = restrictedIds && new Set(restrictedIds);

parentPort.postMessage(
  encodeShelterRegister(
    shelters.map((shelter) => ({
      ...shelter,
      isRestricted: restrictedIdSet?.has(shelter.id) ?? null,
    })),
  ),
);
