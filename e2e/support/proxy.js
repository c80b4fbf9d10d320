// The network between the app and its server. The web app's own files always load, as a phone's always do.
import { once } from 'node:events';
import http from 'node:http';
import { WebSocket, WebSocketServer } from 'ws';

const isAppFile = ({ url }) => url === '/' || url.startsWith('/app/');

/** `link.up(frame, pass, cut)` and `link.down` decide the fate of each frame to and from the server. */
export async function openLink(clinic) {
  const { hostname: host, port } = new URL(clinic.url);
  const tunnels = new Set();
  let state = 'up';

  const server = http.createServer((request, response) => {
    if (!isAppFile(request) && state !== 'up') return state === 'cut' && response.destroy();
    const { method, url: path, headers } = request;
    const onward = http.request({ host, port, method, path, headers }, reply => {
      response.writeHead(reply.statusCode, reply.headers);
      reply.pipe(response);
    });
    request.pipe(onward).on('error', () => response.destroy());
  });

  function carry(client, upstream) {
    const cut = () => tunnels.delete(cut) && [client, upstream].forEach(socket => socket.terminate());
    tunnels.add(cut);
    for (const [from, to, way] of [
      [client, upstream, 'up'],
      [upstream, client, 'down'],
    ]) {
      from.on('message', data => {
        if (state === 'up' && tunnels.has(cut)) link[way](JSON.parse(data), () => to.send(`${data}`), cut);
      });
      from.on('error', cut).on('close', () => state !== 'silent' && cut());
    }
  }

  const sockets = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, connection, head) => {
    const refuse = () => connection.destroy();
    tunnels.add(refuse);
    connection.on('error', refuse);
    if (state !== 'up') return state === 'cut' && refuse();
    const upstream = new WebSocket(`ws://${host}:${port}${request.url}`).on('error', refuse);
    upstream.on('open', () => {
      connection.on('close', () => state !== 'silent' && upstream.terminate());
      if (connection.destroyed) upstream.terminate();
      else sockets.handleUpgrade(request, connection, head, client => carry(client, upstream));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const closeTunnels = () => tunnels.forEach(close => close());
  const link = {
    up: (frame, pass) => pass(),
    down: (frame, pass) => pass(),
    url: `http://127.0.0.1:${server.address().port}`,
    /** Connections are refused. */
    cut() {
      state = 'cut';
      closeTunnels();
    },
    /** Connections stay open, and carry nothing. */
    silence() {
      state = 'silent';
    },
    restore() {
      state = 'up';
      closeTunnels();
    },
    close() {
      closeTunnels();
      server.closeAllConnections();
      server.close();
    },
  };
  return link;
}
