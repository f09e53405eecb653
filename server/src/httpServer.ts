import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo, Socket } from "node:net";

import { HOUR_MS, MINUTE_MS } from "./time/durations";

/** A 100 MB video takes 55 minutes at 256 kbit/s. Node's default is 5 minutes. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Ends a request or a response that has stalled. */
const SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;
/** Above a load balancer's idle timeout, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 11 * MINUTE_MS;
const DRAIN_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and waits for the requests in flight. */
  stop(): Promise<void>;
}

async function drainServer(server: Server, sockets: Set<Socket>): Promise<void> {
  // `close` ends only the connections that are idle at that instant. The others stay in keep-alive.
  server.prependListener("request", (_request, response) =>
    response.setHeader("connection", "close"),
  );
  // Node does not count a connection as idle before its first request, and browsers open spare ones.
  for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  const timer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await once(server.close(), "close");
  clearInterval(timer);
}

/** Without `address`, listens on every interface. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
  address?: string,
): Promise<HttpServer> {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  const server = createServer(options, listener).setTimeout(SOCKET_TIMEOUT_MS);
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });
  await once(server.listen(port, address), "listening");
  return { port: (server.address() as AddressInfo).port, stop: () => drainServer(server, sockets) };
}
