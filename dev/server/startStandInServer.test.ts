import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import { SimulatedDevice } from './SimulatedDevice';
import { startStandInServer, type StandInServer } from './startStandInServer';
import { FIXTURE_URLS } from '../sites/fixtureUrls';

const APP_HEADERS = { host: 'localhost', 'sec-fetch-site': 'same-origin' };

const UNUSED_BUNDLE_SOURCE = {
  type: 'metro',
  metroUrl: 'http://localhost:0',
  isDevelopment: false,
} as const;

let device: SimulatedDevice;
let server: StandInServer;

/** Uses node:http because `fetch` does not let a caller set Host. */
async function sendRequest(path: string, headers: Record<string, string>, body?: string) {
  const { port } = new URL(server.origin);
  const outgoing = request({
    host: '127.0.0.1',
    port,
    path,
    headers,
    method: body ? 'POST' : 'GET',
  });
  const [response] = (await once(outgoing.end(body), 'response')) as [IncomingMessage];
  return { statusCode: response.statusCode, headers: response.headers, body: await text(response) };
}

async function callApi(name: string, ...parameters: unknown[]) {
  const { body } = await sendRequest(`/api/${name}`, APP_HEADERS, JSON.stringify(parameters));
  return JSON.parse(body) as { result: string; error?: { message: string } };
}

async function registerSite(url: string) {
  const target = { contentType: 'remotePage', uri: `${new URL(url).origin}/` };
  return (await callApi('registerFrame', 'session', target)).result;
}

beforeAll(async () => {
  const printer = { printToFile: jest.fn(), openPrintDialog: jest.fn() };
  device = await SimulatedDevice.create({ printer, hasInternet: false });
  server = await startStandInServer({ device, bundleSource: UNUSED_BUNDLE_SOURCE, port: 0 });
});

afterAll(async () => {
  await server.close();
  device.deleteStorage();
});

it.each([
  ['another site', { 'sec-fetch-site': 'cross-site' }],
  ['another port of localhost', { 'sec-fetch-site': 'same-site' }],
  ['a foreign hostname that resolves to the loopback address', { host: 'other.example' }],
  ['an unregistered web view host', { host: 'unregistered.localhost' }],
])('refuses a request from %s', async (_description, headers) => {
  const { statusCode } = await sendRequest('/api/isOnline', { ...APP_HEADERS, ...headers }, '[]');
  expect(statusCode).toBe(403);
});

it('does not serve the API on the host of a web view', async () => {
  const headers = { ...APP_HEADERS, host: await registerSite(FIXTURE_URLS.article) };
  expect((await sendRequest('/api/isOnline', headers, '[]')).statusCode).toBe(404);
});

it('rejects a file URI outside the storage of the device', async () => {
  const { error } = await callApi('getFileSize', 'http://localhost/files/../outside.txt');
  expect(error?.message).toContain("outside the device's storage");
});

it('serves a stored HTML file as a download', async () => {
  await device.storeFile('cache/page.html', '<h1>Hi</h1>');
  const { headers } = await sendRequest('/files/cache/page.html', APP_HEADERS);
  expect(headers['content-type']).toBe('application/octet-stream');
});

it.each([
  [FIXTURE_URLS.unknownHost, '"code":"unknownHost"'],
  [FIXTURE_URLS.invalidCertificate, '"code":"invalidCertificate"'],
  [FIXTURE_URLS.refusedConnection, '"code":"connectionFailed"'],
  [FIXTURE_URLS.connectionTimeout, '"code":"loadTimeout"'],
  [FIXTURE_URLS.notFound, '"statusCode":404'],
  [FIXTURE_URLS.insecureRedirect, '"type":"redirect","url":"http://oldrecipes.example/soup"'],
  ['http://oldrecipes.example/soup', '"code":"insecureUrl"'],
])('answers a web view at %s with the event %s', async (url, expectedJson) => {
  const headers = { host: await registerSite(url), 'sec-fetch-dest': 'iframe' };
  const { body } = await sendRequest(new URL(url).pathname, headers);
  expect(body).toContain(encodeURIComponent(expectedJson));
});
