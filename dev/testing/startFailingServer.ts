import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** A loopback server that drops every connection. */
export async function startFailingServer(): Promise<{ url: string; close: () => void }> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
