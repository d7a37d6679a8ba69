import { once } from 'node:events';
import net from 'node:net';
import { registerCleanup } from './cleanup';

const LOOPBACK = '127.0.0.1';

/**
 * A loopback proxy to `targetPort` that adds `roundTripMs`. While `proxy.holds.requests` or
 * `proxy.holds.responses` is true, that direction delivers nothing, until `release()`.
 */
export async function createTcpProxy(targetPort, { roundTripMs = 0 } = {}) {
  const sockets = new Set();
  const holds = { requests: false, responses: false };
  const heldDeliveries = [];

  function forwardData(source, target, direction) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (data) => {
      const deliver = () => target.write(data);
      if (holds[direction]) heldDeliveries.push(deliver);
      else if (roundTripMs > 0) setTimeout(deliver, roundTripMs / 2);
      else deliver();
    });
    source.on('error', () => target.destroy());
    source.on('close', () => target.destroy());
  }

  const server = net.createServer((client) => {
    const upstream = net.connect(targetPort, LOOPBACK);
    forwardData(client, upstream, 'requests');
    forwardData(upstream, client, 'responses');
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  registerCleanup(() => {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  });

  function release() {
    Object.assign(holds, { requests: false, responses: false });
    heldDeliveries.splice(0).forEach((deliver) => deliver());
  }

  return { port: server.address().port, holds, release };
}
