function requireSetting(name, value) {
  if (!value) {
    throw new Error(`${name} is not set. Copy .env.example to .env, fill it in and build again.`);
  }
  return value;
}

/** Expo inlines a variable at build time only where `process.env.NAME` is written out in full. */
export function readConfig() {
  return {
    firebase: {
      apiKey: requireSetting(
        "EXPO_PUBLIC_FIREBASE_API_KEY",
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting("EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    pushProjectId: process.env.EXPO_PUBLIC_PUSH_PROJECT_ID || null,
  };
}
