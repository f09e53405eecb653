import {
  endpoints,
  type Endpoint,
  type EndpointRequest,
  type EndpointResponse,
  type Endpoints,
} from "@meumocho/contracts";

import type { HttpClient, HttpRequest, RequestOptions } from "./httpClient";
import type { SessionManager } from "./sessionManager";

type ApiFunction<Declaration extends Endpoint> = keyof EndpointRequest<Declaration> extends never
  ? (request?: RequestOptions) => Promise<EndpointResponse<Declaration>>
  : (
      request: EndpointRequest<Declaration> & RequestOptions,
    ) => Promise<EndpointResponse<Declaration>>;

/** One function for each endpoint, such as `api.getOffice({ params: { id } })`. */
export type Api = { [Name in keyof Endpoints]: ApiFunction<Endpoints[Name]> };

export function createApi(httpClient: HttpClient, sessionManager: SessionManager): Api {
  function callEndpoint(endpoint: Endpoint, request: HttpRequest = {}): Promise<unknown> {
    if (endpoint.access === "public") return httpClient.sendRequest(endpoint, request);
    return sessionManager.runAuthorized((headers) =>
      httpClient.sendRequest(endpoint, { ...request, headers: { ...request.headers, ...headers } }),
    );
  }

  return Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [
      name,
      (request?: HttpRequest) => callEndpoint(endpoint, request),
    ]),
  ) as Api;
}
