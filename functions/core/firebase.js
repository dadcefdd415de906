import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

// Cloud Functions and the emulator both provide the project ID in FIREBASE_CONFIG.
const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);
