import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ZodError } from 'zod';

import { createFakeDeviceLocale } from '@test/fakes/createFakeDeviceLocale';

import { createBarcodeLookup } from './createBarcodeLookup';

const BARCODE = '3017620422003';
const FOUND_BODY = JSON.stringify({
  code: BARCODE,
  status: 1,
  product: { product_name: 'Pâte à tartiner', brands: 'Ferrero' },
});
const NOT_FOUND_BODY = JSON.stringify({ code: BARCODE, status: 0 });
const HTML_BODY = '<!doctype html><title>Sign in to Wi-Fi</title>';

let server: Server;
let requests: IncomingMessage[];

function createLookup(contact = '') {
  const { port } = server.address() as AddressInfo;
  return createBarcodeLookup({
    baseUrl: `http://127.0.0.1:${port}`,
    appVersion: '1.2.3',
    contact,
    deviceLocale: createFakeDeviceLocale({ languageCodes: ['hu'] }),
  });
}

function setResponse(statusCode: number, body: string) {
  server.on('request', (_request, response) =>
    response.writeHead(statusCode).end(body),
  );
}

async function closeServer() {
  server.closeAllConnections();
  await new Promise(resolve => server.close(resolve));
}

beforeEach(async () => {
  requests = [];
  server = createServer(request => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await closeServer();
});

describe('request', () => {
  beforeEach(() => setResponse(200, FOUND_BODY));

  it('sends at most 15 requests in a minute', async () => {
    const { lookup } = createLookup();

    await Promise.allSettled(Array.from({ length: 16 }, () => lookup(BARCODE)));

    expect(requests).toHaveLength(15);
  });

  it('sends requests again one minute after reaching the limit', async () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
    const { lookup } = createLookup();
    await Promise.all(Array.from({ length: 15 }, () => lookup(BARCODE)));

    nowSpy.mockReturnValue(60_000);
    await lookup(BARCODE);

    expect(requests).toHaveLength(16);
  });

  it('sends the barcode and the three field names', async () => {
    await createLookup().lookup(BARCODE);

    expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
      'GET /api/v2/product/3017620422003.json?fields=product_name,brands,categories',
    ]);
  });

  it.each([
    ['', 'Pennyshelf/1.2.3'],
    ['team@example.com', 'Pennyshelf/1.2.3 (team@example.com)'],
  ])('with contact %j has the User-Agent %s', async (contact, expected) => {
    await createLookup(contact).lookup(BARCODE);

    expect(requests[0]?.headers['user-agent']).toBe(expected);
  });

  it('omits cookies', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await createLookup().lookup(BARCODE);

    expect(fetchSpy.mock.lastCall?.[0]).toHaveProperty('credentials', 'omit');
  });
});

describe('response', () => {
  it('returns a found product', async () => {
    setResponse(200, FOUND_BODY);

    expect(await createLookup().lookup(BARCODE)).toEqual({
      found: true,
      name: 'Pâte à tartiner',
      brand: 'Ferrero',
    });
  });

  it.each([200, 404])(
    'returns not found for HTTP %i with status 0',
    async statusCode => {
      setResponse(statusCode, NOT_FOUND_BODY);

      expect(await createLookup().lookup(BARCODE)).toEqual({ found: false });
    },
  );

  it.each([429, 503])('rejects HTTP %i without a retry', async statusCode => {
    setResponse(statusCode, NOT_FOUND_BODY);

    await expect(createLookup().lookup(BARCODE)).rejects.toThrow(
      `status code ${statusCode}`,
    );
    expect(requests).toHaveLength(1);
  });

  it.each([200, 404])('rejects HTTP %i with an HTML body', async statusCode => {
    setResponse(statusCode, HTML_BODY);

    await expect(createLookup().lookup(BARCODE)).rejects.toThrow(ZodError);
  });

  it('rejects HTTP 404 with status 1', async () => {
    setResponse(404, FOUND_BODY);

    await expect(createLookup().lookup(BARCODE)).rejects.toThrow('HTTP 404');
  });

  it('rejects when the connection is refused', async () => {
    const barcodeLookup = createLookup();
    await closeServer();

    await expect(barcodeLookup.lookup(BARCODE)).rejects.toThrow(
      'Network Error',
    );
  });
});

describe('timeout', () => {
  async function startStalledLookup() {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const pendingResult = createLookup().lookup(BARCODE);
    const [, response] = await once(server, 'request');
    response.writeHead(200).write('{"status":');
    // `fetch` resolves once the client has the headers.
    await fetchSpy.mock.results[0]?.value;
    return { pendingResult, completeBody: () => response.end('0}') };
  }

  it('accepts a body that completes within 8 s', async () => {
    const { pendingResult, completeBody } = await startStalledLookup();

    jest.advanceTimersByTime(7999);
    completeBody();

    expect(await pendingResult).toEqual({ found: false });
  });

  it('aborts a stalled body after 8 s', async () => {
    const { pendingResult } = await startStalledLookup();

    jest.advanceTimersByTime(8000);

    await expect(pendingResult).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});
