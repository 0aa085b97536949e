import type { NewRow } from '@powerlog/shared/entities';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { confirm, goBack, notifyFailure, reasonOf } from '@/components/ui';
import { currentStore, type LocalStore } from '@/db';
import { currentAccount } from '@/features/auth';
import type { Recorder } from '@/platform/camera';
import { filmSet, type Take } from './film-set';

export type Phase = 'framing' | 'recording' | 'saving' | 'saved';
type Filming = { phase: Phase; start(recorder: Recorder): void; stop(): void };

/** The clip is already on disk, so a write that fails can be tried until it works. */
async function attach(store: LocalStore, video: NewRow<'Video'>): Promise<void> {
  try {
    await store.write((tx) => tx.put('Video', video));
  } catch (error) {
    const message = reasonOf(error);
    const question = {
      title: 'The video is not saved yet',
      message,
      action: 'Try again',
      cancel: 'Discard video',
    };
    if (!(await confirm(question))) throw error;
    await attach(store, video);
  }
}

/** However the lifter leaves, recording stops first and the clip goes to the set it began on. */
export function useFilming(setId: string): Filming {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<Phase>('framing');
  const take = useRef<Take>(null);
  const leave = useRef(goBack);

  async function start(recorder: Recorder): Promise<void> {
    if (take.current) return;
    const store = currentStore();
    take.current = filmSet(recorder, currentAccount()?.id ?? '', setId);
    setPhase('recording');
    try {
      await attach(store, await take.current.finished);
      setPhase('saved');
    } catch (error) {
      notifyFailure('The video was not saved', error);
      take.current = null;
      setPhase('framing');
    }
  }

  function stop(): void {
    setPhase('saving');
    take.current?.stop();
  }

  usePreventRemove(phase === 'recording' || phase === 'saving', ({ data }) => {
    leave.current = () => navigation.dispatch(data.action);
    stop();
  });

  useEffect(() => {
    if (phase === 'saved') leave.current();
  }, [phase]);

  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'background') take.current?.stop();
    });
    return () => {
      watching.remove();
      take.current?.stop();
    };
  }, []);

  return { phase, start, stop };
}
