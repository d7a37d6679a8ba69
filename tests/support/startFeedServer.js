import { once } from 'node:events';
import http from 'node:http';
import { registerCleanup } from './cleanup';

export const renderRssFeed = (...items) =>
  `<rss version="2.0"><channel><title>Feed</title>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`;

/** Serves `documentsByPath` on loopback for the current test, and resolves to the origin. */
export async function startFeedServer(documentsByPath) {
  const server = http.createServer((request, response) => {
    const document = documentsByPath[request.url];
    response.writeHead(document ? 200 : 404, { Connection: 'close' }).end(document);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => once(server.close(), 'close'));
  return `http://127.0.0.1:${server.address().port}`;
}
