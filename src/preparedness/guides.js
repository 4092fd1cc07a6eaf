/**
 * The text of each guide is in the catalogue guides.json. A guide links to the
 * Shelters tab if `hasShelterLink`, and to the checklists in `checklistIds`.
 */
export const GUIDES = [
  {
    id: "vma",
    icon: "home-alert-outline",
    checklistIds: [],
    sourceIds: ["outdoorWarning", "crisisPortal"],
  },
  {
    id: "heightenedAlert",
    icon: "shield-alert-outline",
    hasShelterLink: true,
    checklistIds: ["evacuationBag"],
    sourceIds: ["brochure"],
  },
  {
    id: "airRaid",
    icon: "airplane-alert",
    hasShelterLink: true,
    checklistIds: [],
    sourceIds: ["brochure"],
  },
  {
    id: "evacuation",
    icon: "exit-run",
    checklistIds: ["evacuationBag"],
    sourceIds: ["evacuation"],
  },
  {
    id: "powerCut",
    icon: "power-plug-off-outline",
    checklistIds: ["heat", "water"],
    sourceIds: ["homePreparedness"],
  },
];

export function getGuide(guideId) {
  return GUIDES.find(({ id }) => id === guideId);
}
