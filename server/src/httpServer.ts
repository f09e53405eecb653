import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface HttpServer {
  port: number;
  /** Refuses new connections and waits for the requests in flight. */
  stop(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<HttpServer> {
  const server = createServer(listener).listen(port);
  await once(server, "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await once(server.close(), "close");
    },
  };
}
