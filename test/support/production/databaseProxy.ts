import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

/**
 * - `reset` closes every connection, like a server that is down.
 * - `blackHole` discards all traffic and closes nothing, like a network partition.
 * - `loseCommitResponse` lets a commit take effect, and closes the connection before its response.
 */
type ProxyMode = "forward" | "reset" | "blackHole" | "loseCommitResponse";

/** A loopback TCP proxy, so that faults reach one test's connections and never PostgreSQL itself. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = "forward";

  function handleConnection(client: Socket) {
    if (mode === "reset") return client.resetAndDestroy();

    const upstream = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    // A connection stays silent after the partition, as if its server had been replaced.
    let isSilent = false;
    let isCommitting = false;

    client.on("data", (data) => {
      isSilent ||= mode === "blackHole";
      isCommitting = data.includes("commit\0");
      if (!isSilent) upstream.write(data);
    });
    upstream.on("data", (data) => {
      isSilent ||= mode === "blackHole";
      if (isCommitting && mode === "loseCommitResponse") client.destroy();
      else if (!isSilent) client.write(data);
    });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      // Every error is followed by "close".
      socket.on("error", () => {});
      socket.on("close", () => {
        sockets.delete(socket);
        if (socket === client || !isSilent) peer.destroySoon();
      });
    }
  }

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, handleConnection).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    dropConnections,
    setMode(newMode: ProxyMode) {
      mode = newMode;
      if (mode === "reset") dropConnections();
    },
    async stop() {
      dropConnections();
      await once(server.close(), "close");
    },
  };
}
