import * as Notifications from 'expo-notifications';
import { createQueue } from '@/db/queue';

export type RestAlert = { at: number; title: string; body: string };

const ALERT_ID = 'rest-over';
const CHANNEL_ID = 'rest-timer';
/** iOS rounds a date down to its second, and throws if that has passed. */
const SOONEST_MS = 1500;

// A cancellation must not overtake a request that is still waiting at the permission prompt.
const inTurn = createQueue();
let hasAsked = false;

async function mayNotify(): Promise<boolean> {
  // Android shows its prompt only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Rest timer',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  // Android reports "denied" before it has ever asked, so the status cannot be the test.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces the one notification that says rest is over. Null leaves none pending. */
export function setRestAlert(alert: RestAlert | null): Promise<void> {
  return inTurn(async () => {
    await Notifications.cancelScheduledNotificationAsync(ALERT_ID);
    await Notifications.dismissNotificationAsync(ALERT_ID);
    if (!alert || !(await mayNotify()) || alert.at - Date.now() < SOONEST_MS) return;
    await Notifications.scheduleNotificationAsync({
      identifier: ALERT_ID,
      content: { title: alert.title, body: alert.body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alert.at,
        channelId: CHANNEL_ID,
      },
    });
  });
}
