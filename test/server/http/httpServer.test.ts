import { once } from "node:events";
import { connect } from "node:net";

import { startHttpServer } from "@meumocho/server/httpServer";
import { expect, it } from "vitest";

it("closes a connection that has sent no request when it stops", async () => {
  const server = await startHttpServer((_request, response) => response.end(), 0, "127.0.0.1");
  const socket = connect(server.port, "127.0.0.1");
  await once(socket, "connect");
  // Connections are accepted in order, so this response implies that `socket` was accepted.
  await fetch(`http://127.0.0.1:${server.port}`);

  await Promise.all([server.stop(), once(socket, "close")]);

  expect(socket.readyState).toBe("closed");
});
