import { Asset, getPermissionsAsync } from 'expo-media-library';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { players } from 'expo-video';
import { Share } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { press, renderApp, serverAnswers } from '~testing';
import { setClipFilter } from '../clip-filter';
import { eraseFiles, serveUploads, storedClips, wait, withSets } from '../testing/clips';

const untilPlaying = (source) =>
  waitFor(() =>
    expect([...players]).toMatchObject([
      { playing: true, source: expect.stringContaining(source) },
    ]),
  );

async function swipe(translationX) {
  fireEvent(screen.getByTestId('pager'), 'layout', { nativeEvent: { layout: { width: 390 } } });
  await wait(0);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [{ translationX, velocityX: 0 }]),
  );
}

beforeEach(eraseFiles);

test('through 50 clips one player exists and plays, and none after leaving', async () => {
  await renderApp({
    url: '/videos',
    fill: withSets(...Array.from({ length: 50 }, (_, n) => ({ weight: 100 + n }))),
  });
  await press(/, 149 kg/);
  for (let n = 49; n >= 0; n--) {
    await untilPlaying(`/clip-${n}/`);
    await swipe(-200);
  }
  expect(screen.getByText(/^50 of 50/)).toBeOnTheScreen();
  await press('Go to session');
  await waitFor(() => expect(screen).toHavePathname('/session/session-0'));
  expect(players.size).toBe(0);
});

test('swipes keep to the filtered list, and a short drag turns no page', async () => {
  await renderApp({
    url: '/videos',
    fill: withSets({ reps: 3 }, { reps: 8 }, { reps: 3, weight: 180, rpe: 8 }),
  });
  await screen.findByText('100 kg × 8');
  act(() => setClipFilter({ reps: { from: 3, to: 3 } }));
  await waitFor(() => expect(screen.queryByText('100 kg × 8')).toBeNull());
  await press(/, 180 kg/);
  await screen.findByText('180 kg × 3 · RPE 8');
  await swipe(-30);
  await untilPlaying('/clip-2/');
  await swipe(-200);
  await untilPlaying('/clip-0/');
});

test('deleting moves on to the next clip, and deleting the last one leaves', async () => {
  await renderApp({ url: '/videos', fill: withSets({}, { weight: 180 }) });
  await press(/, 180 kg/);
  await press('Delete');
  await press('Delete video');
  await screen.findByText(/^1 of 1/);
  await untilPlaying('/clip-0/');
  await press('Delete');
  await press('Delete video');
  await screen.findByText('No videos yet');
  expect(storedClips()).toEqual([]);
});

test('another device’s clip streams from the server, and says why when it cannot', async () => {
  await renderApp({
    url: '/video/clip-1',
    fill: withSets({ clip: { bytes: null, uploadState: 'local' } }, { clip: { bytes: null } }),
  });
  await screen.findByText(/server cannot be reached/);
  serveUploads();
  await press('Try again');
  await untilPlaying('/s/ticket/content');
  await press('Next video');
  expect(await screen.findByText(/has not uploaded it yet/)).toBeOnTheScreen();
});

test('Save a copy adds to the photos, and is disabled when access is denied', async () => {
  await renderApp({ url: '/video/clip-0', fill: withSets({}) });
  await untilPlaying('/clip-0/');
  getPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  await press('Save a copy');
  await waitFor(() =>
    expect(Asset.create).toHaveBeenCalledWith(expect.stringMatching(/form-video-2026-01-01\.mp4$/)),
  );
  await wait(100);
  expect(screen.getByRole('button', { name: 'Save a copy' })).toBeDisabled();
});

test('Share on mobile data asks, finishes the upload and hands the link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest
    .spyOn(require('expo-network'), 'getNetworkStateAsync')
    .mockResolvedValue({ type: 'CELLULAR' });
  const server = serveUploads();
  await renderApp({ url: '/video/clip-0', fill: withSets({ clip: { uploadState: 'local' } }) });
  await press('Share');
  await press('Upload now');
  await press('Send link');
  await waitFor(() =>
    expect(Object.values(share.mock.calls[0][0])).toEqual(['https://log.example.com/s/token']),
  );
  expect(server.chunks).toHaveLength(1);
  expect(storedClips()).toMatchObject([{ uploadState: 'uploaded', shareToken: 'token' }]);
});

test('a link opens the player for its owner, even offline', async () => {
  await renderApp({ url: '/s/mine', fill: withSets({ clip: { shareToken: 'mine' } }, {}) });
  await untilPlaying('/clip-0/');
});

test('someone else’s link leads to its web page', async () => {
  serverAnswers(() => [404, { error: 'There is no such video.' }]);
  await renderApp({ url: '/s/theirs' });
  expect(await screen.findByRole('button', { name: 'Open the web page' })).toBeOnTheScreen();
});
