import type { Rest } from '@powerlog/shared/workout';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';
import { Button, Inline, Sheet, Text } from '@/components/ui';
import { useColors } from '@/theme';
import { endRest } from '../commands/rest';
import { useRestFace } from '../dock/clock';
import { RestStep } from '../dock/RestBar';
import { useLog, useLogged } from '../log/state';

const LARGEST_RING = 240;
/** The sheet's margins and the two step buttons. */
const ROOM_BESIDE_RING = 152;

export function RestSheet({ onClose }: { onClose(): void }): ReactNode {
  const log = useLog();
  const rest = useLogged((state) => state.rest);
  if (!rest) return null;

  function skip(): void {
    onClose();
    endRest(log);
  }

  return (
    <Sheet title="Rest" onClose={onClose} footer={<Button label="Skip rest" onPress={skip} />}>
      <Inline style={styles.ring}>
        <RestStep direction={-1} />
        <Ring rest={rest} />
        <RestStep direction={1} />
      </Inline>
    </Sheet>
  );
}

function Ring({ rest }: { rest: Rest }): ReactNode {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { text, tone, shareLeft, isOver } = useRestFace(rest);
  const duration = Math.max(1, (rest.endsAt - rest.startedAt) / 1000);
  return (
    // The ring only animates, and stops with the app, so each second starts it from the deadline.
    <CountdownCircleTimer
      key={text}
      isPlaying={!isOver}
      duration={duration}
      initialRemainingTime={isOver ? duration : shareLeft * duration}
      size={Math.min(LARGEST_RING, width - ROOM_BESIDE_RING)}
      strokeWidth={10}
      colors={colors[tone] as ColorFormat}
      trailColor={colors.fill as ColorFormat}
    >
      {() => (
        <Text role="timer" variant="display" tone={tone} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </CountdownCircleTimer>
  );
}

const styles = StyleSheet.create({ ring: { justifyContent: 'space-between' } });
