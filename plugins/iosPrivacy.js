/**
 * Permission texts by language. The app never asks for motion data, but expo-location links
 * Core Motion, and the App Store requires a text for every protected API that is linked.
 */
export const PERMISSION_TEXTS = {
  sv: {
    NSLocationWhenInUseUsageDescription:
      "Vårdkase använder din plats för att hitta din kommun och närmaste skyddsrum. Platsen lämnar aldrig telefonen.",
    NSMotionUsageDescription: "Vårdkase använder inte dina rörelsedata.",
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      "Vårdkase uses your location to find your municipality and the nearest shelters. Your location never leaves the phone.",
    NSMotionUsageDescription: "Vårdkase does not use your motion data.",
  },
};

// The reasons that the linked libraries declare in their own PrivacyInfo.xcprivacy files.
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ["85F4.1", "E174.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["1C8F.1", "CA92.1"],
};

export const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
    ([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    }),
  ),
};
