import supertest from "supertest";

import { createApiClient, getSuccessBody } from "../factories/apiClient";
import { terminateApp } from "./appProcess";

declare global {
  var IS_REACT_ACT_ENVIRONMENT: boolean | undefined;
}

/**
 * The app keeps rendering while a test awaits a factory's request. As `waitFor` does, this leaves
 * React's act environment for the length of that wait.
 */
function allowRendersDuringFactoryRequests() {
  const { end } = supertest.Test.prototype;
  let pendingCount = 0;
  let wasActEnvironment: boolean | undefined;

  supertest.Test.prototype.end = function (callback) {
    if (pendingCount === 0) wasActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT;
    pendingCount += 1;
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    return end.call(this, (error, response) => {
      pendingCount -= 1;
      if (pendingCount === 0) globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
      callback?.(error, response);
    });
  };
}

/**
 * Starts a server for this test file, as `setUpTestServer` does for server tests: it has its own
 * database and clock, and both are reset before each test. Pass the result to the factories.
 */
export function setUpAppTests(settings: Record<string, string> = {}) {
  const host = createApiClient({ url: process.env.SERVER_HOST_URL! });
  let serverPath: string;
  const server = {
    url: "",
    /** Oldest first. Mail is sent by `runDueJobs`. */
    getEmails: (): Promise<{ to: string; subject: string; text: string }[]> =>
      getSuccessBody(host.get(`${serverPath}/emails`)),
    getLogLines: (): Promise<string[]> => getSuccessBody(host.get(`${serverPath}/log-lines`)),
    insertStreets: (streets: object[]) =>
      getSuccessBody(host.post(`${serverPath}/streets`, streets)),
    suspendOffice: (officeId: string) =>
      getSuccessBody(host.post(`${serverPath}/offices/${officeId}/suspend`)),
  };

  beforeAll(async () => {
    allowRendersDuringFactoryRequests();
    const { id, url } = await getSuccessBody(host.post("/servers", settings));
    serverPath = `/servers/${id}`;
    server.url = url;
  });
  beforeEach(() => getSuccessBody(host.post(`${serverPath}/reset`)));
  afterEach(terminateApp);
  afterAll(() => getSuccessBody(host.delete(serverPath)));

  return server;
}
