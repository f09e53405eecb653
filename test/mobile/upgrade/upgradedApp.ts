import AsyncStorage from "@react-native-async-storage/async-storage";

import { synchronizeServerClock } from "@/services/serverClock";

import { refreshTokens } from "../../server/upgrade/fixtures/0.1.0/ids.json";
import { launchApp, terminateApp } from "../../support/app/appProcess";
import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";
import { setIsConnected } from "../../support/app/mocks/netInfo";
import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import dentistStorage from "./fixtures/0.1.0/dentist.json";
import ownerStorage from "./fixtures/0.1.0/owner.json";

const PHONES = {
  dentist: { storage: dentistStorage, refreshToken: refreshTokens.ana },
  owner: { storage: ownerStorage, refreshToken: refreshTokens.carlos },
};

/** The cache expires by the phone's clock, so its timestamps are set to one hour ago. */
async function restoreStorage(phoneName) {
  const { storage } = PHONES[phoneName];
  const queryCache = storage.queryCache.replace(
    /("(?:timestamp|dataUpdatedAt|dehydratedAt)":)\d+/g,
    (_match, key) => key + (Date.now() - 3_600_000),
  );
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries({ ...storage, queryCache }));
}

/**
 * Starts one server on the migrated database of version 0.1.0. The result launches today's app
 * on a phone that has the storage and the refresh token of that version.
 */
export function setUpUpgradedApp() {
  const host = createApiClient({ url: process.env.SERVER_HOST_URL });
  const server = { id: "", url: "" };

  beforeAll(async () => {
    Object.assign(server, await getSuccessBody(host.post("/upgraded-servers")));
  });
  afterEach(terminateApp);
  afterAll(() => getSuccessBody(host.delete(`/servers/${server.id}`)));

  return async function launchUpgradedApp(phoneName, route, { isOnline = false } = {}) {
    const device = createFakeDevice(server.url, {});
    await device.services.tokenStorage.setRefreshToken(PHONES[phoneName].refreshToken);
    // Stores a file at the URI that the upload queue holds.
    device.queuePickedMedia([{}]);
    await restoreStorage(phoneName);
    synchronizeServerClock("2027-03-01T15:00:00Z");
    setIsConnected(isOnline);
    await launchApp(device, route);
    return device;
  };
}
