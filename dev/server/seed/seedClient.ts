import {
  endpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type Role,
} from "@meumocho/contracts";

export interface SeedClient {
  serverUrl: string;
  accessToken?: string;
}

export async function sendRequest(
  client: SeedClient,
  method: string,
  path: string,
  body?: unknown,
): Promise<unknown> {
  const isUpload = body instanceof FormData;
  const response = await fetch(client.serverUrl + path, {
    method: method.toUpperCase(),
    headers: {
      authorization: `Bearer ${client.accessToken}`,
      "accept-encoding": "identity",
      ...(!isUpload && { "content-type": "application/json" }),
    },
    body: isUpload ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? undefined : response.json();
}

/** For endpoints whose only path parameter is `id`. The seed sends no extra header. */
export function callEndpoint<Declaration extends Endpoint>(
  client: SeedClient,
  endpoint: Declaration,
  request: Omit<EndpointRequest<Declaration>, "query" | "headers">,
  query: Record<string, string> = {},
): Promise<EndpointResponse<Declaration>> {
  const { params, body } = request as { params?: { id: string }; body?: unknown };
  const path = params ? endpoint.path.replace(":id", params.id) : endpoint.path;
  const url = `${path}?${new URLSearchParams(query)}`;
  return sendRequest(client, endpoint.method, url, body) as Promise<EndpointResponse<Declaration>>;
}

export async function signUp(
  serverUrl: string,
  body: EndpointRequest<typeof endpoints.signUp>["body"],
  role: Role,
): Promise<SeedClient> {
  const { accessToken } = await callEndpoint({ serverUrl }, endpoints.signUp, { body });
  const client = { serverUrl, accessToken };
  await callEndpoint(client, endpoints.updateCurrentUser, { body: { roles: [role] } });
  if (role === "advertiser") {
    await callEndpoint(client, endpoints.createPayoutLink, {});
    const { payoutAccountId } = await callEndpoint(client, endpoints.getCurrentUser, {});
    await sendRequest(client, "post", `/dev/payout-accounts/${payoutAccountId}/verify`);
  }
  return client;
}
