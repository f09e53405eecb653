import { createApiClient, getSuccessBody } from "../factories/apiClient";
import { terminateApp } from "./appProcess";
import { waitForSentRequests } from "./fakes/createFakeNetwork";

/**
 * Starts a server for this test file, as `setUpTestServer` does for server tests: it has its own
 * database and clock, and both are reset before each test. Pass the result to the factories.
 */
export function setUpAppTests(settings: Record<string, string> = {}) {
  const host = createApiClient({ url: process.env.SERVER_HOST_URL! });
  let serverPath: string;
  const server = {
    url: "",
    getLogLines: (): Promise<string[]> => getSuccessBody(host.get(`${serverPath}/log-lines`)),
    insertStreets: (streets: object[]) =>
      getSuccessBody(host.post(`${serverPath}/streets`, streets)),
    insertOfficeCopies: (officeId: string, copyCount: number) =>
      getSuccessBody(host.post(`${serverPath}/office-copies`, { officeId, copyCount })),
    runOperatorCommand: (...commandLine: string[]) =>
      getSuccessBody(createApiClient(server).post("/dev/operator-commands", { commandLine })),
  };

  beforeAll(async () => {
    const { id, url } = await getSuccessBody(host.post("/servers", settings));
    serverPath = `/servers/${id}`;
    server.url = url;
  });
  beforeEach(() => getSuccessBody(host.post(`${serverPath}/reset`)));
  afterEach(async () => {
    await terminateApp();
    // A write that is still running could deadlock with the next reset.
    await waitForSentRequests();
  });
  afterAll(() => getSuccessBody(host.delete(serverPath)));

  return server;
}
