import { Agent } from "node:http";

import supertest from "supertest";

// The factories use HTTP alone, so that server tests and app tests share them.
// Their first argument, `server`, needs only a `url`.

const keepAliveAgent = new Agent({ keepAlive: true });

function sendRequest(server, accessToken, method, path, { body, headers = {}, file } = {}) {
  const request = supertest(server.url)[method](path);
  request.agent(keepAliveAgent).set({ "accept-encoding": "identity", ...headers });
  if (accessToken) request.auth(accessToken, { type: "bearer" });
  return file ? request.attach("file", file.content, file.name) : request.send(body);
}

/** A client for one session, or an anonymous one. Like the app, it refreshes an expired token. */
export function createApiClient(server, session = undefined) {
  async function send(method, path, options) {
    const response = await sendRequest(server, session?.accessToken, method, path, options);
    if (!session || response.body.code !== "unauthenticated") return response;

    const body = { refreshToken: session.refreshToken };
    const refreshResponse = await sendRequest(server, null, "post", "/auth/refresh", { body });
    if (!refreshResponse.ok) return response;
    Object.assign(session, refreshResponse.body);
    return sendRequest(server, session.accessToken, method, path, options);
  }

  return {
    get: (path, headers) => send("get", path, { headers }),
    post: (path, body, headers) => send("post", path, { body, headers }),
    put: (path, body) => send("put", path, { body }),
    patch: (path, body) => send("patch", path, { body }),
    delete: (path) => send("delete", path),
    upload: (path, content, name, headers) =>
      send("post", path, { file: { content, name }, headers }),
  };
}

/** Returns the response's body, and throws if the request failed. */
export async function getSuccessBody(pendingResponse) {
  const response = await pendingResponse;
  if (response.ok) return response.body;
  throw new Error(
    `${response.req.method} ${response.req.path} returned ${response.status}: ${response.text}`,
  );
}
