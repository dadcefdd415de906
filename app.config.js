const { version } = require("./package.json");

const APPLICATION_ID = "com.labbound.app";
const BUILD_NUMBER = 1;
const PRIMARY_COLOR = "#2563EB";
const BRAND_COLOR = "#12233F";

const CAMERA_PERMISSION_TEXT =
  "Labbound uses the camera to take inspection photos and to scan sample and shipping labels.";
const LOCATION_PERMISSION_TEXT =
  "Labbound uses your location to pin sites and to stamp coordinates on inspection photos.";

// The project template and libraries declare these, but the app does not use them.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

// Paths are absolute because dev/app.config.js uses this configuration from another directory.
module.exports = {
  name: "Labbound",
  slug: "labbound",
  scheme: "labbound",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${__dirname}/assets/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A restored backup would send an old outbox again.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/monochrome-icon.png`,
      backgroundColor: PRIMARY_COLOR,
    },
    // Without exact alarms, Android may deliver a pump reminder minutes late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: `${__dirname}/assets/notification-icon.png`,
        color: PRIMARY_COLOR,
        defaultChannel: "orders",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: `${__dirname}/assets/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: BRAND_COLOR,
      },
    ],
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
    [`${__dirname}/plugins/withAsyncStorageSize.js`, { megabytes: 1024 }],
  ],
};
