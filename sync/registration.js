import { AppError } from "../domain/errors";

/** Obtains the installation code that makes this device's numbers unique without the network. */
export function createRegistration({ services, connection, installation, pullState }) {
  let registration = null;
  let lastError = null;

  async function requestCode(installationId) {
    const response = await connection.runRequest(() =>
      services.callFunction("registerInstallation", { installationId }),
    );
    return response.installationCode;
  }

  function registerOnce() {
    registration ??= installation.registerInstallation(requestCode).catch((error) => {
      registration = null;
      lastError = error;
      throw error;
    });
    return registration;
  }

  function canIssueNumbers() {
    const { role, isActive } = pullState.getAccess();
    return isActive && role !== "lab";
  }

  function isAwaitingCode() {
    return canIssueNumbers() && !installation.isRegistered();
  }

  /** Returns the failure that has left the device without a code, or null. */
  function getBlockingError() {
    return isAwaitingCode() ? lastError : null;
  }

  /** The server recycles the longest unused code, so each start renews it. */
  async function renewRegistration() {
    if (canIssueNumbers()) {
      await registerOnce();
    }
  }

  async function issueNumberSuffix() {
    if (installation.isRegistered()) {
      return installation.issueNumberSuffix();
    }
    if (!connection.isOnline()) {
      throw new AppError("The installation has no code", {
        code: "unavailable",
        userMessage: "Go online once to finish setting up this phone. After that it works offline.",
      });
    }
    await registerOnce();
    return installation.issueNumberSuffix();
  }

  return { isAwaitingCode, getBlockingError, renewRegistration, issueNumberSuffix };
}
