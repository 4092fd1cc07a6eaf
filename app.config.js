import boundariesFile from "./domain/data/boundaries.json" with { type: "json" };
import packageJson from "./package.json" with { type: "json" };
import {
  ANDROID_PERMISSIONS,
  BLOCKED_ANDROID_PERMISSIONS,
} from "./plugins/androidPermissions.js";
import { readBuildSettings } from "./plugins/buildSettings.js";
import { PERMISSION_TEXTS, PRIVACY_MANIFEST } from "./plugins/iosPrivacy.js";

const NAME = "Vårdkase";
// Both stores need a higher number for each upload.
const BUILD_NUMBER = 1;
const IMAGE_DIRECTORY = "./src/assets/images";
const BLUE = "#1864ab";
const DARK_BLUE = "#12304f";

const {
  isRelease,
  relayUrl,
  srVmaUrl,
  androidGoogleMapsApiKey,
  iosGoogleMapsApiKey,
} = readBuildSettings(process.env, boundariesFile.boundarySource);

// A development build installs beside the store's app, and the stores reject it.
const applicationId = isRelease ? "se.vardkase.app" : "se.vardkase.app.dev";

export default {
  name: NAME,
  slug: "vardkase",
  scheme: "vardkase",
  version: packageJson.version,
  platforms: ["android", "ios"],
  userInterfaceStyle: "automatic",
  primaryColor: BLUE,
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: {
    sv: { ios: PERMISSION_TEXTS.sv },
    en: { ios: PERMISSION_TEXTS.en },
  },
  extra: {
    relayUrl,
    srVmaUrl,
    hasGoogleMapsKey: {
      android: Boolean(androidGoogleMapsApiKey),
      ios: Boolean(iosGoogleMapsApiKey),
    },
  },
  android: {
    package: applicationId,
    versionCode: BUILD_NUMBER,
    // A backup would copy the cached location off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: BLUE,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(BUILD_NUMBER),
    icon: {
      light: `${IMAGE_DIRECTORY}/icon.png`,
      dark: `${IMAGE_DIRECTORY}/icon-dark.png`,
    },
    config: { usesNonExemptEncryption: false },
    entitlements: {
      "com.apple.developer.usernotifications.time-sensitive": true,
    },
    infoPlist: {
      // The default is the Xcode project's name, which drops the "å".
      CFBundleName: NAME,
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  plugins: [
    "./plugins/withoutPushEntitlement.js",
    "@react-native-vector-icons/material-design-icons",
    "expo-background-task",
    ["expo-dev-client", { addGeneratedScheme: !isRelease }],
    ["expo-localization", { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: BLUE },
    ],
    [
      "expo-splash-screen",
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: BLUE,
        dark: {
          image: `${IMAGE_DIRECTORY}/splash-icon.png`,
          backgroundColor: DARK_BLUE,
        },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: {
            types: ["specialUse"],
            specialUseSubtype:
              "Keeps a connection open to receive official public warnings while the app is closed",
          },
        },
      },
    ],
  ],
};
