import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";
import { AppError } from "../../domain/errors";
import { translateAuthError } from "./errors";

function describeUser(user) {
  return user ? { uid: user.uid, email: user.email } : null;
}

function throwAuthError(error) {
  throw translateAuthError(error);
}

async function resolveUser(signInRequest) {
  const credential = await signInRequest.catch(throwAuthError);
  return describeUser(credential.user);
}

export function createAuthService(auth) {
  async function getIdToken() {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError("getIdToken requires a signed-in user", { code: "unauthenticated" });
    }
    return auth.currentUser.getIdToken().catch(throwAuthError);
  }

  async function sendPasswordReset(email) {
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // An unknown email succeeds, as it does in a project with email enumeration protection.
      if (error.code !== "auth/user-not-found") {
        throwAuthError(error);
      }
    }
  }

  return {
    signIn: (email, password) => resolveUser(signInWithEmailAndPassword(auth, email, password)),
    createAccount: (email, password) =>
      resolveUser(createUserWithEmailAndPassword(auth, email, password)),
    signInWithToken: (token) => resolveUser(signInWithCustomToken(auth, token)),
    sendPasswordReset,
    signOut: () => signOut(auth).catch(throwAuthError),
    getUser: () => describeUser(auth.currentUser),
    getIdToken,
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(describeUser(user))),
  };
}
