import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpClient } from '../../../src/services/core/httpClient';
import { createPlaceFinder } from '../../../src/services/places/placeFinder.service';

const STORE = {
  name: 'Elm Pharmacy',
  category: 'pharmacy',
  lat: -34.9058,
  lon: -56.1913,
  distanceM: 40.2,
  providerPlaceId: 'node/1',
};

let server: Server;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

/** Starts a lookup, and resolves once the server has received it. */
const startLookup = async (signal = new AbortController().signal) => {
  const { port } = server.address() as AddressInfo;
  const finder = createPlaceFinder(
    createHttpClient(`http://127.0.0.1:${port}`),
  );
  const lookup = finder.findNearbyStores(-34.9, -56.19, 100, signal);
  const [request, response] = (await once(server, 'request')) as [
    IncomingMessage,
    ServerResponse,
  ];
  const sendJson = (body: unknown, status = 200) =>
    response
      .writeHead(status, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
  return { lookup, request, response, sendJson };
};

test('the request carries the position and radius, and no token', async () => {
  const { lookup, request, sendJson } = await startLookup();
  sendJson({ stores: [] });
  await lookup;

  expect(request.url).toBe('/places?lat=-34.9&lon=-56.19&r=100');
  expect(request.headers.authorization).toBeUndefined();
});

test('the stores of the response are returned', async () => {
  const { lookup, sendJson } = await startLookup();

  sendJson({ stores: [STORE] });

  expect(await lookup).toEqual([STORE]);
});

test('a store of a category that this version lacks is ignored', async () => {
  const { lookup, sendJson } = await startLookup();

  sendJson({ stores: [{ ...STORE, category: 'florist' }, STORE] });

  expect(await lookup).toEqual([STORE]);
});

test.each([422, 500])('the status %d rejects', async status => {
  const { lookup, sendJson } = await startLookup();

  sendJson({ detail: 'Failure' }, status);

  await expect(lookup).rejects.toMatchObject({ status });
});

test('the HTML page of a captive portal rejects', async () => {
  const { lookup, response } = await startLookup();

  response.end('<html>Sign in to the network</html>');

  await expect(lookup).rejects.toThrow();
});

test('an abort rejects without a response', async () => {
  const controller = new AbortController();
  const { lookup } = await startLookup(controller.signal);

  controller.abort();

  await expect(lookup).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});
