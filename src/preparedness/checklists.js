/**
 * The text of each list and item is in the catalogue checklists.json, under its id.
 * Progress is stored by item id, so an id is unique across the lists and is never reused.
 */
export const CHECKLISTS = [
  {
    id: "water",
    icon: "water-outline",
    itemIds: ["drinkingWater", "waterCans", "frozenBottles", "boilingPot"],
    sourceIds: ["foodAgency", "homePreparedness"],
  },
  {
    id: "food",
    icon: "food-variant",
    itemIds: [
      "storedFood",
      "readyToEatFood",
      "energyFood",
      "specialDiet",
      "campingStove",
      "tinOpener",
    ],
    sourceIds: ["foodAgency", "homePreparedness"],
  },
  {
    id: "heat",
    icon: "radiator",
    itemIds: [
      "warmClothes",
      "blankets",
      "warmRoom",
      "candles",
      "backupHeat",
      "alarms",
    ],
    sourceIds: ["homePreparedness"],
  },
  {
    id: "information",
    icon: "radio",
    itemIds: [
      "radio",
      "batteries",
      "powerBank",
      "torch",
      "phoneList",
      "informationPoint",
    ],
    sourceIds: ["homePreparedness"],
  },
  {
    id: "cash",
    icon: "cash",
    itemIds: ["banknotes", "twoCards", "cardAndPin", "mobilePayment"],
    sourceIds: ["centralBank", "homePreparedness"],
  },
  {
    id: "medicine",
    icon: "medical-bag",
    itemIds: [
      "prescriptionMedicine",
      "medicalSupplies",
      "firstAidKit",
      "homePharmacy",
    ],
    sourceIds: ["homePreparedness"],
  },
  {
    id: "hygiene",
    icon: "paper-roll-outline",
    itemIds: [
      "toiletBags",
      "bucket",
      "toiletPaper",
      "wetWipes",
      "personalHygiene",
    ],
    sourceIds: ["homePreparedness"],
  },
  {
    id: "evacuationBag",
    icon: "bag-personal-outline",
    itemIds: [
      "bagIdentity",
      "bagMedicine",
      "bagFood",
      "bagClothes",
      "bagMoney",
      "bagPhone",
      "bagRadio",
    ],
    sourceIds: ["evacuation"],
  },
  {
    id: "pets",
    icon: "paw-outline",
    requiresPets: true,
    itemIds: ["petFood", "petWater", "petMedicine", "petCarrier", "petPlan"],
    sourceIds: ["crisisPortal", "homePreparedness"],
  },
];

export function getChecklist(checklistId) {
  return CHECKLISTS.find(({ id }) => id === checklistId);
}
