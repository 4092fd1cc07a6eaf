import { once } from "node:events";
import net from "node:net";

const DEFAULT_PORTS = { "postgres:": 5432, "postgresql:": 5432, "http:": 80 };

/**
 * Starts a loopback proxy in front of `targetUrl`. `url` is the same URL through the proxy.
 * Its modes are "forward", "stop" (connections are reset) and "hang" (no byte gets through).
 */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  const byteCounts = { sent: 0, received: 0 };
  let mode = "forward";

  function forwardData(source, destination, direction) {
    sockets.add(source);
    source.on("data", (chunk) => {
      byteCounts[direction] += chunk.length;
      destination.write(chunk);
    });
    source.on("error", () => destination.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === "hang") source.pause();
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    if (mode === "stop") {
      client.resetAndDestroy();
      return;
    }
    const upstream = net.connect({
      host: target.hostname,
      port: target.port || DEFAULT_PORTS[target.protocol],
      noDelay: true,
    });
    forwardData(client, upstream, "sent");
    forwardData(upstream, client, "received");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setMode(newMode) {
    mode = newMode;
    for (const socket of sockets) {
      if (mode === "stop") socket.destroy();
      else if (mode === "hang") socket.pause();
      else socket.resume();
    }
  }

  const url = new URL(target);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: targetUrl.endsWith("/") ? url.href : url.href.replace(/\/$/, ""),
    /** Bytes that clients have sent and received. */
    byteCounts,
    setMode,
    async stop() {
      setMode("stop");
      await once(server.close(), "close");
    },
  };
}
