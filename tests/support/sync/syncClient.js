import { openAccount } from "../../../sync/account";
import { getPullQueries } from "../../../sync/pullQueries";
import { createTestDevice } from "../device";
import { waitUntil } from "../waitUntil";
import { createManualTimers } from "./manualTimers";
import { interceptRequests } from "./requestFaults";

const openClients = new Set();

afterEach(() => Promise.all([...openClients].map((client) => client.close())));

export async function createSignedInDevice(user) {
  const device = await createTestDevice();
  await device.services.auth.signIn(user.email, user.password);
  return device;
}

/**
 * Runs the real store and sync of `user` against the emulators, without screens. Its timers are
 * manual, so a push happens only on `syncNow`, on reconnection or after `timers.advanceTime`.
 */
export async function startSyncClient(user, options = {}) {
  const device = options.device ?? (await createSignedInDevice(user));
  const interceptors = [];
  const listeningQueryNames = new Set();
  const client = { device, user, requestNames: [], readRows: [], committedRows: [], errors: [] };
  let handleForeground;

  function subscribeToForeground(listener) {
    handleForeground = listener;
    return device.appState.subscribeToForeground(listener);
  }

  function routeRequest(name, sendRequest) {
    client.requestNames.push(name);
    const index = interceptors.findIndex(({ names }) => names.includes(name));
    return index === -1 ? sendRequest() : interceptors.splice(index, 1)[0].intercept(sendRequest);
  }

  async function openClientAccount() {
    const reportError = (error) => client.errors.push(error);
    const appState = { ...device.appState, subscribeToForeground };
    const services = interceptRequests(
      { ...device.services, appState, reportError },
      routeRequest,
      {
        onRead: (table, rows) => client.readRows.push(...rows.map(({ id }) => ({ table, id }))),
        onSnapshot: (name) => listeningQueryNames.add(name),
        onCommit: (rows) => client.committedRows.push(...rows),
      },
    );
    listeningQueryNames.clear();
    client.timers = createManualTimers();
    client.account = await openAccount({ services, member: user.member, timers: client.timers });
    client.database = client.account.database;
    openClients.add(client);
    options.onOpen?.(client);
  }

  Object.assign(client, {
    getStatus: () => client.account.syncEngine.getStatus(),
    getUnsentWork: () => client.database.getUnsentWork(),
    syncNow: () => client.account.syncEngine.syncNow(),
    /** Runs the automatic sync, which pushes as `syncNow` does and leaves the pull to listeners. */
    enterForeground: () => handleForeground(),
    setOnline: (isOnline) => device.network.setOnline(isOnline),
    /** Applies `intercept` to the next request named by `names`, a name or an array of them. */
    interceptNext: (names, intercept) => interceptors.push({ names: [names].flat(), intercept }),
    clearInterceptors: () => interceptors.splice(0),
    waitForStatus: (status) => waitUntil(() => expect(client.getStatus()).toMatchObject(status)),

    /** Resolves when every pull query has downloaded its history and stored a snapshot. */
    waitUntilListening: () =>
      waitUntil(() => expect(listeningQueryNames.size).toBe(getPullQueries(user.member).length)),

    /** Goes online, and resolves after one attempt to send everything. */
    async reconnect() {
      client.setOnline(true);
      await client.syncNow();
    },

    async close() {
      openClients.delete(client);
      await client.account.close();
    },

    /** Opens the account again from storage, with no storage fault. */
    async restart() {
      await client.close();
      device.storage.clearFaults();
      await openClientAccount();
    },
  });

  await openClientAccount();
  if (options.shouldDownload ?? true) {
    await client.waitUntilListening();
  }
  return client;
}
