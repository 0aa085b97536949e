import { liftedText, nextSet } from '@powerlog/shared/workout';
import { AccessibilityInfo } from 'react-native';
import { preferences } from '@/features/preferences';
import { reportError } from '@/platform/crash-reports';
import { setRestAlert } from '@/platform/rest-alert';
import { buzz } from './haptics';
import { exerciseName, type Log, type LogState } from './state';

const REST_OVER = 'Rest is over';
/** A timer that fires later than this slept with the app, and the notification has spoken. */
const LATE_MS = 2000;

function whatIsNext({ sets, surroundings }: LogState): string {
  const set = nextSet(sets);
  if (!set) return 'Back to your workout';
  const name = exerciseName(surroundings, set.exerciseId);
  if (set.weight === null || set.reps === null) return `Next: ${name}`;
  return `Next: ${name}, ${liftedText(set, preferences().unit)}`;
}

function ring(endsAt: number): void {
  if (Date.now() - endsAt > LATE_MS) return;
  buzz('restOver');
  AccessibilityInfo.announceForAccessibility(REST_OVER);
}

/** Keeps one alert set for the stored deadline: a buzz in the app, a notification outside it. */
export function watchRest(log: Log): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let alertKey = '';

  function follow(state: LogState): void {
    const at = state.phase === 'open' ? state.saved.rest?.endsAt : undefined;
    const alert = at && at > Date.now() ? { at, title: REST_OVER, body: whatIsNext(state) } : null;
    const key = at ? `${at} ${alert?.body}` : '';
    if (key === alertKey) return;
    alertKey = key;
    clearTimeout(timer);
    if (alert) timer = setTimeout(() => ring(alert.at), alert.at - Date.now());
    setRestAlert(alert).catch(reportError);
  }

  follow(log.getState());
  log.subscribe((state, before) => {
    if (state.saved !== before.saved || state.phase !== before.phase) follow(state);
  });
}
