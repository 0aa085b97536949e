import { CLIP_EXTENSIONS, RECORDING_BITS_PER_SECOND, type ClipType } from '@powerlog/shared/videos';
import { MAX_VIDEO_SECONDS } from '@powerlog/shared/vocabulary';
import { Camera, CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { keepFile } from './media-files';

export type RecordedFile = { path: string; mime: ClipType; sizeBytes: number };

export type Recorder = {
  /** Resolves once recording has stopped, for whatever reason, and the file lies in `folder`. */
  record(folder: string): Promise<RecordedFile>;
  stop(): void;
};

export type ViewfinderProps = {
  facing: 'front' | 'back';
  onReady(recorder: Recorder): void;
  onFailure(error: unknown): void;
};

export type CameraAccess = {
  /** Whether both the camera and the microphone are allowed. It asks the lifter where it may. */
  request(): Promise<boolean>;
  /** The same without asking, for when the lifter comes back from the settings. */
  check(): Promise<boolean>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<void>;
};

export const cameraAccess: CameraAccess = {
  request: async () =>
    (await Camera.requestCameraPermissionsAsync()).granted &&
    (await Camera.requestMicrophonePermissionsAsync()).granted,
  check: async () =>
    (await Camera.getCameraPermissionsAsync()).granted &&
    (await Camera.getMicrophonePermissionsAsync()).granted,
  openSettings,
};

function recorderOf(camera: CameraView): Recorder {
  return {
    async record(folder) {
      // An iPhone would choose HEVC, which a coach's browser may not play.
      const clip = await camera.recordAsync({ codec: 'avc1', maxDuration: MAX_VIDEO_SECONDS });
      if (!clip) throw new Error('The camera gave no video.');
      const mime = clip.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
      const path = `${folder}/clip.${CLIP_EXTENSIONS[mime]}`;
      return { path, mime, sizeBytes: await keepFile(clip.uri, path) };
    },
    stop: () => camera.stopRecording(),
  };
}

export function Viewfinder({ facing, onReady, onFailure }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => camera.current && onReady(recorderOf(camera.current))}
      onMountError={({ message }) => onFailure(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
