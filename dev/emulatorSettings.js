export const PROJECT_ID = "demo-labbound";
export const LOOPBACK_HOST = "127.0.0.1";
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
