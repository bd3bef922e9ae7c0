import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A TCP proxy on loopback that disconnects instead of forwarding each of `dropTexts`, once. */
export async function startProxy(targetUrl: string, dropTexts: string[]) {
  const { hostname, port } = new URL(targetUrl);
  const pendingDropTexts = new Set(dropTexts);

  function forwardConnection(client: Socket) {
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    const disconnect = () => [client, upstream].forEach(socket => socket.destroy());
    [client, upstream].forEach(socket => socket.on('error', disconnect).on('close', disconnect));
    client.pipe(upstream);
    upstream.on('data', chunk => {
      const dropText = [...pendingDropTexts].find(text => chunk.includes(JSON.stringify(text)));
      if (dropText === undefined) {
        client.write(chunk);
      } else {
        pendingDropTexts.delete(dropText);
        disconnect();
      }
    });
  }

  const server = createServer({ noDelay: true }, forwardConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    countDisconnections: () => dropTexts.length - pendingDropTexts.size,
    stop: () => server.close(),
  };
}
