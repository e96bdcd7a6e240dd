import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { createNodeSyncClient } from '../../support/nodeSyncClient';

const TOKEN = 'ab'.repeat(32);

let server: Server;

const connectToHandler = async (handler: RequestListener) => {
  server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createNodeSyncClient(`http://127.0.0.1:${port}`);
};

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

const sendLoginPage: RequestListener = (_request, response) =>
  response.end('<html>Sign in to the Wi-Fi</html>');

test("a captive portal's page does not acknowledge a push", async () => {
  const client = await connectToHandler(sendLoginPage);

  await expect(client.pushRecords(TOKEN, [])).rejects.toMatchObject({
    status: 200,
  });
});

test("a captive portal's page is not read as an empty list", async () => {
  const client = await connectToHandler(sendLoginPage);

  await expect(client.pullRecords(TOKEN, null)).rejects.toThrow(
    'Expected object',
  );
});

test('a 429 reports Retry-After in milliseconds', async () => {
  const client = await connectToHandler((_request, response) =>
    response.writeHead(429, { 'Retry-After': '90' }).end(),
  );

  await expect(client.pullRecords(TOKEN, null)).rejects.toMatchObject({
    status: 429,
    retryAfterMs: 90_000,
  });
});

test('an aborted request rejects without waiting for the server', async () => {
  const controller = new AbortController();
  const client = await connectToHandler(() => controller.abort());

  await expect(
    client.pullRecords(TOKEN, null, controller.signal),
  ).rejects.toThrow('no response');
});

test('the error of a dropped connection does not hold the token', async () => {
  const client = await connectToHandler(request => request.socket.destroy());

  const error = await client.pullRecords(TOKEN, null).catch(reason => reason);

  expect(error.message).toContain('no response');
  expect(inspect(error, { depth: 8 })).not.toContain(TOKEN);
});
