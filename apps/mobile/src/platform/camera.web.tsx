import { CLIP_EXTENSIONS, RECORDING_BITS_PER_SECOND, clipTypeOf } from '@powerlog/shared/videos';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { CameraAccess, Recorder, ViewfinderProps } from './camera';
import { createFile } from './private-files.web';

/** H.264 first, since every browser and phone plays it. */
const FORMATS = [
  'video/mp4;codecs=avc1.42E01F,mp4a.40.2',
  'video/webm;codecs=vp8,opus',
  'video/mp4',
];
const PIECE_MS = 1_000;

function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function openCamera(facing: ViewfinderProps['facing']): Promise<MediaStream> {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  return navigator.mediaDevices.getUserMedia({
    audio: true,
    video: { facingMode, width: 1280, height: 720 },
  });
}

export const cameraAccess: CameraAccess = {
  request: () =>
    openCamera('back').then(
      (stream) => (release(stream), true),
      // Any other failure, such as having no camera, is the viewfinder's to report.
      (error: Error) => error.name !== 'NotAllowedError',
    ),
  check: async () => false,
};

function recorderOf(stream: MediaStream): Recorder {
  let recorder: MediaRecorder | undefined;
  const stop = (): void => recorder?.stop();
  return {
    stop,
    async record(folder) {
      const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format)) ?? '';
      const mime = clipTypeOf(mimeType);
      if (!mime) throw new Error('This browser cannot record video.');
      const path = `${folder}/clip.${CLIP_EXTENSIONS[mime]}`;
      const started = new MediaRecorder(stream, {
        mimeType,
        videoBitsPerSecond: RECORDING_BITS_PER_SECOND,
      });
      let sizeBytes = 0;
      const pieces = new ReadableStream<Blob>({
        start(queue) {
          started.ondataavailable = ({ data }) => {
            sizeBytes += data.size;
            queue.enqueue(data);
          };
          started.onstop = () => queue.close();
        },
        cancel: () => void Object.assign(started, { ondataavailable: null, onstop: null }),
      });
      recorder = started;
      started.start(PIECE_MS);
      try {
        await pieces.pipeTo(await createFile(path));
      } finally {
        stop();
      }
      return { path, mime, sizeBytes };
    },
  };
}

export function Viewfinder({ facing, onReady, onFailure }: ViewfinderProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const ready = useEffectEvent(onReady);
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    let isWanted = true;
    const opening = openCamera(facing);
    opening.then(
      (stream) => {
        if (!isWanted || !video.current) return;
        video.current.srcObject = stream;
        ready(recorderOf(stream));
      },
      (error: unknown) => isWanted && fail(error),
    );
    return () => {
      isWanted = false;
      // Ending the tracks also ends a recording, which is then saved as any other.
      opening.then(release, () => undefined);
    };
  }, [facing]);
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
