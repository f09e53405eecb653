import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type AxiosStatic,
  type InternalAxiosRequestConfig,
} from "axios";

import { getIsConnected } from "../mocks/netInfo";

// Jest resolves axios's React Native build, whose XMLHttpRequest is a mock that sends nothing.
const nodeAxios: AxiosStatic = require("axios/dist/node/axios.cjs");
const sendOverHttp = nodeAxios.getAdapter("http");

/** A number is an HTTP status. With `lost_response` the server does process the request. */
export type RequestFailure = number | "network" | "timeout" | "lost_response";

/** Matched against the method and the path without its query, such as `POST /bookings`. */
type RequestPattern = string | RegExp;

interface Interception {
  pattern: RequestPattern;
  send: AxiosAdapter;
}

const sentRequests: Promise<unknown>[] = [];

function sendRequest(config: InternalAxiosRequestConfig) {
  const response = sendOverHttp({ ...config, proxy: false });
  sentRequests.push(response);
  return response;
}

/** Waits until the server has answered every request, including those of a terminated app. */
export async function waitForSentRequests() {
  await Promise.allSettled(sentRequests.splice(0));
}

async function simulateFailure(
  config: InternalAxiosRequestConfig,
  failure: RequestFailure,
): Promise<AxiosResponse> {
  if (typeof failure === "number") {
    return { status: failure, statusText: "", headers: {}, data: "", config };
  }
  if (failure === "lost_response") await sendRequest(config);
  const code = failure === "network" ? AxiosError.ERR_NETWORK : AxiosError.ETIMEDOUT;
  throw new AxiosError(`Simulated failure: ${failure}`, code, config);
}

/** Real HTTP to the test server, with failures and delays that a test chooses. */
export function createFakeNetwork() {
  const requests: string[] = [];
  const interceptions = new Set<Interception>();
  const pendingResponses = new Set<Promise<AxiosResponse>>();

  function routeRequest(config: InternalAxiosRequestConfig) {
    const request = `${config.method?.toUpperCase()} ${new URL(config.url!).pathname}`;
    requests.push(request);
    if (!getIsConnected()) return simulateFailure(config, "network");
    const interception = [...interceptions].find(({ pattern }) =>
      typeof pattern === "string" ? pattern === request : pattern.test(request),
    );
    return interception ? interception.send(config) : sendRequest(config);
  }

  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve) => {
      const response = routeRequest(config);
      pendingResponses.add(response);
      const deliverResponse = () => {
        if (pendingResponses.delete(response)) resolve(response);
      };
      response.then(deliverResponse, deliverResponse);
    });

  function addInterception(interception: Interception) {
    interceptions.add(interception);
    return () => void interceptions.delete(interception);
  }

  /** Fails the matching requests, uploads included, until the returned function is called. */
  function failRequests(pattern: RequestPattern, failure: RequestFailure = 500) {
    return addInterception({ pattern, send: (config) => simulateFailure(config, failure) });
  }

  return {
    httpAdapter,
    /** Every request that the app attempted, oldest first, such as `POST /bookings`. */
    requests,
    failRequests,
    /** Loses the response to the next matching request, and fails every later request until `end`. */
    startOutageAfter(pattern: RequestPattern) {
      let lostStatus: number | undefined;
      let removeInterception = addInterception({
        pattern,
        async send(config) {
          lostStatus = (await sendRequest(config)).status;
          removeInterception();
          removeInterception = failRequests(/./, "network");
          return simulateFailure(config, "timeout");
        },
      });
      return { getLostStatus: () => lostStatus, end: () => removeInterception() };
    },
    /** Keeps the matching requests pending until the returned function is called. */
    pauseRequests(pattern: RequestPattern) {
      let resume: () => void;
      const resumed = new Promise<void>((resolve) => (resume = resolve));
      addInterception({ pattern, send: (config) => resumed.then(() => sendRequest(config)) });
      return () => resume();
    },
    /** `pauseRequests` for the first matching request only, so that later ones finish first. */
    pauseNextRequest(pattern: RequestPattern) {
      let resume: () => void;
      const resumed = new Promise<void>((resolve) => (resume = resolve));
      const removeInterception = addInterception({
        pattern,
        send(config) {
          removeInterception();
          return resumed.then(() => sendRequest(config));
        },
      });
      return () => resume();
    },
    /** Replaces the JSON string `value` with `newValue` in every response. */
    replaceResponseValue(value: string, newValue: string) {
      addInterception({
        pattern: /./,
        async send(config) {
          const response = await sendRequest(config);
          return { ...response, data: response.data.replaceAll(`"${value}"`, `"${newValue}"`) };
        },
      });
    },
    getPendingCount: () => pendingResponses.size,
    /** A terminated app never receives the responses to its requests in flight. */
    discardPendingResponses: () => pendingResponses.clear(),
  };
}
