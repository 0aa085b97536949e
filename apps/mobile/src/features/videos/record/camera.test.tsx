import { Camera, CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { players } from 'expo-video';
import { Linking } from 'react-native';
import { press, relaunchApp, renderApp, sqlite } from '~testing';
import { recordClip } from '..';
import { eraseFiles, fileAt, storedClips, wait, withSets } from '../testing/clips';

async function openCamera() {
  await renderApp({ url: '/videos', fill: withSets({ clip: null, status: 'pending' }) });
  act(() => recordClip('set-0'));
}

async function startRecording() {
  await openCamera();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled(),
  );
  await press('Start recording');
}

const untilBack = () => waitFor(() => expect(screen).toHavePathname('/videos'));

beforeEach(eraseFiles);
afterEach(() => jest.restoreAllMocks());

test('Stop attaches an H.264 clip to its pending set, under a relative path, and returns', async () => {
  await startRecording();
  await wait(12_000);
  expect(screen.getByText('0:12 / 3:00')).toBeOnTheScreen();
  await press('Stop');
  await untilBack();
  const [clip] = storedClips();
  expect(clip).toMatchObject({
    setId: 'set-0',
    sizeBytes: 7,
    localUri: expect.stringMatching(/^videos\/account-1\//),
  });
  expect(clip.durationSec).toBeCloseTo(12, 0);
  expect(await fileAt(clip.localUri).text()).toBe('footage');
  expect(await fileAt(clip.thumbnailKey).text()).toBe('a frame');
  expect(CameraView.recordings.at(-1)).toEqual({ codec: 'avc1', maxDuration: 180 });
});

test('Back while recording stops first, and the clip goes to the set it began on', async () => {
  await startRecording();
  await wait(3000);
  act(() => router.back());
  expect(screen).toHavePathname('/camera/set-0');
  await untilBack();
  expect(storedClips()).toMatchObject([{ setId: 'set-0' }]);
});

test('recording ends by itself at three minutes', async () => {
  await startRecording();
  await wait(181_000);
  await untilBack();
  expect(storedClips()).toMatchObject([{ durationSec: 180 }]);
});

test('a clip whose row cannot be written is kept for another try', async () => {
  await startRecording();
  sqlite().exec(
    "create trigger full before insert on Video begin select raise(abort, 'disk is full'); end",
  );
  await press('Stop');
  await screen.findByText('The video is not saved yet');
  sqlite().exec('drop trigger full');
  await press('Try again');
  await untilBack();
  expect(fileAt(storedClips()[0].localUri).exists).toBe(true);
});

test('clip and thumbnail open after the documents folder has moved', async () => {
  await startRecording();
  await press('Stop');
  await untilBack();
  const moved = new Directory('file:///mock/updated/');
  moved.create({ intermediates: true, idempotent: true });
  await new Directory(Paths.document, 'videos').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  await relaunchApp('/videos');
  await waitFor(() =>
    expect(
      JSON.stringify(screen.UNSAFE_getAllByProps({ contentFit: 'cover' })[0].props.source),
    ).toMatch(/updated\/.*thumbnail/),
  );
  await press(/, 100 kg/);
  await waitFor(() =>
    expect([...players]).toMatchObject([
      { playing: true, source: expect.stringContaining('/updated/') },
    ]),
  );
});

test.each(['requestCameraPermissionsAsync', 'requestMicrophonePermissionsAsync'])(
  'a no to %s is explained, with a way to the settings',
  async (request) => {
    Camera[request].mockResolvedValueOnce({ granted: false });
    await openCamera();
    await screen.findByText(/needs the camera and the microphone/);
    expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
    Linking.openSettings.mockClear();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

test('low storage warns before recording', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(90_000_000);
  await openCamera();
  expect(await screen.findByText(/Storage is low: 90 MB left/)).toBeOnTheScreen();
});
