import { LOW_STORAGE_BYTES, formatBytes, type SetFigures } from '@powerlog/shared/videos';
import { useQuery } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, FailedState, goBack, IconButton, Notice } from '@/components/ui';
import { exercises, loggedSets, useLocalQuery, type Orm } from '@/db';
import { cameraAccess, Viewfinder, type Recorder, type ViewfinderProps } from '@/platform/camera';
import { mediaFiles } from '@/platform/media-files';
import { Cinema } from '../Cinema';
import { SetCaption } from '../SetCaption';
import { Shutter } from './Shutter';
import { useCameraAccess } from './use-camera-access';
import { useFilming } from './use-filming';

async function readSet(
  orm: Orm,
  setId: string,
): Promise<(SetFigures & { exercise: string }) | null> {
  const [set] = await orm
    .select({
      weight: loggedSets.weight,
      reps: loggedSets.reps,
      rpe: loggedSets.rpe,
      exercise: exercises.name,
    })
    .from(loggedSets)
    .leftJoin(exercises, eq(exercises.id, loggedSets.exerciseId))
    .where(eq(loggedSets.id, setId));
  return set ? { ...set, exercise: set.exercise ?? 'Exercise' } : null;
}

export function CameraScreen(): ReactNode {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  const { data: set } = useLocalQuery(['filmed set', setId], ['LoggedSet'], (orm) =>
    readSet(orm, setId),
  );
  const { isAllowed, askAgain } = useCameraAccess();
  const { phase, start, stop } = useFilming(setId);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [recorder, setRecorder] = useState<Recorder>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const isSetGone = set === null && phase === 'framing';
  const canFilm = isAllowed && !failure && !isSetGone;

  const flip = (): void => {
    setRecorder(undefined);
    setFacing(facing === 'back' ? 'front' : 'back');
  };

  return (
    <Cinema
      top={
        <>
          <IconButton icon="arrow-back" label="Back" onPress={goBack} />
          {set && <SetCaption set={set} />}
          {canFilm && phase === 'framing' && (
            <IconButton icon="camera-reverse-outline" label="Switch camera" onPress={flip} />
          )}
        </>
      }
      bottom={
        canFilm && (
          <>
            {phase === 'framing' && <LowStorageNotice />}
            {phase === 'recording' && <KeepAwake />}
            <Shutter phase={phase} onStart={recorder && (() => start(recorder))} onStop={stop} />
          </>
        )
      }
    >
      {canFilm && (
        <Viewfinder
          key={facing}
          facing={facing}
          onReady={setRecorder}
          onFailure={(error) => setFailure({ error })}
        />
      )}
      {isSetGone && (
        <EmptyState
          icon="videocam-off-outline"
          title="This set is gone"
          message="Go back and choose another set to film."
        />
      )}
      {!isSetGone && isAllowed === false && <AccessDenied onRetry={askAgain} />}
      {!isSetGone && failure && (
        <FailedState
          title="The camera did not start"
          error={failure.error}
          onRetry={() => setFailure(undefined)}
        />
      )}
    </Cinema>
  );
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function LowStorageNotice(): ReactNode {
  const { data: free = Infinity } = useQuery({
    queryKey: ['free storage'],
    queryFn: mediaFiles.freeBytes,
    gcTime: 0,
  });
  if (free >= LOW_STORAGE_BYTES) return null;
  return (
    <Notice
      tone="warning"
      message={`Storage is low: ${formatBytes(free)} left. A long video may not fit.`}
    />
  );
}

function AccessDenied({ onRetry }: { onRetry(): void }): ReactNode {
  const { openSettings } = cameraAccess;
  const where = openSettings
    ? 'in your phone’s settings'
    : 'in the site settings, beside your browser’s address bar';
  return (
    <EmptyState
      icon="videocam-off-outline"
      title="Camera access is off"
      message={`Filming a set needs the camera and the microphone. Allow both ${where}.`}
    >
      {openSettings ? (
        <Button kind="primary" label="Open settings" onPress={openSettings} />
      ) : (
        <Button kind="primary" label="Try again" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
