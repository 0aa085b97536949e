import { randomBytes } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { relaunchApp, renderApp } from '~testing';
import { createSyncLedger, currentStore } from '@/db';
import { signOut } from '@/features/auth';
import { eraseFiles, serveUploads, storedClips, wait, withSets } from '../testing/clips';

const Network = require('expo-network');

const BYTES = new Uint8Array(randomBytes(2_500_000));
const ONE_CLIP = withSets({ clip: { bytes: BYTES, uploadState: 'local' } });

let network;
let server;
const stateIs = (uploadState) =>
  waitFor(() => expect(storedClips()).toMatchObject([{ uploadState }]));
const arrived = () => Buffer.concat(server.chunks).equals(BYTES);

function join(type) {
  network = type;
  act(() => Network.listeners.forEach((hear) => hear({ type })));
}

beforeEach(() => {
  eraseFiles();
  server = serveUploads();
  network = 'WIFI';
  jest.spyOn(Network, 'getNetworkStateAsync').mockImplementation(async () => ({ type: network }));
});

test('a clip waits for Wi-Fi, pauses when that is lost, and goes on where it stopped', async () => {
  network = 'CELLULAR';
  await renderApp({ url: '/videos', fill: ONE_CLIP });
  await wait(5000);
  expect(server.chunks).toHaveLength(0);

  server.refuse = (route) => void (route === 'put /content' && (network = 'CELLULAR'));
  join('WIFI');
  await wait(5000);
  expect(server.chunks).toHaveLength(1);
  await stateIs('local');

  join('CELLULAR');
  server.refuse = () => undefined;
  join('WIFI');
  await stateIs('uploaded');
  expect([server.chunks.length, arrived()]).toEqual([3, true]);
});

test('allowing mobile data starts the upload at once', async () => {
  network = 'CELLULAR';
  await renderApp({ url: '/settings', fill: ONE_CLIP });
  await wait(5000);
  fireEvent(await screen.findByLabelText('Upload videos on mobile data'), 'valueChange', true);
  await stateIs('uploaded');
});

test('a failure is shown with its cause, and tried again later and later', async () => {
  let tries = 0;
  server.refuse = (route) =>
    route === 'post /videos' && ++tries < 3 ? [413, 'Your storage is full.'] : undefined;
  await renderApp({ url: '/video/clip-0', fill: ONE_CLIP });
  await screen.findByText(/Upload failed.*Your storage is full/);
  await stateIs('failed');
  await wait(40_000);
  expect(tries).toBe(2);
  await wait(10_000);
  await stateIs('uploaded');
});

test('an upload that the app died in resumes at the next launch', async () => {
  server.chunks.push(Buffer.from(BYTES.subarray(0, 1_234_567)));
  network = 'NONE';
  await renderApp({ fill: withSets({ clip: { bytes: BYTES, uploadState: 'uploading' } }) });
  network = 'WIFI';
  await relaunchApp();
  await stateIs('uploaded');
  expect(arrived()).toBe(true);
});

test('a clip filmed on another device is left to that device', async () => {
  await renderApp({ fill: withSets({ clip: { bytes: null, uploadState: 'local' } }) });
  await wait(5000);
  expect(storedClips()).toMatchObject([{ uploadState: 'local' }]);
});

test('a clip that a restored server has lost is uploaded again', async () => {
  await renderApp({ fill: withSets({ clip: { bytes: BYTES } }) });
  await wait(5000);
  expect(server.chunks).toHaveLength(0);
  const reply = { restored: true, rows: [], cursor: 'new', more: false, serverTime: Date.now() };
  await act(() => createSyncLedger(currentStore()).settle([], reply, Date.now()));
  await relaunchApp();
  await waitFor(() => expect(arrived()).toBe(true));
  await stateIs('uploaded');
});

test('signing out stops an upload', async () => {
  let answer;
  server.refuse = (route) =>
    route === 'put /content' && !answer ? new Promise((go) => (answer = go)) : undefined;
  await renderApp({ fill: ONE_CLIP });
  await wait(5000);
  await act(signOut);
  answer();
  await wait(60_000);
  expect(server.chunks).toHaveLength(1);
});
