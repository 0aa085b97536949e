import { clockText, restAt, type Rest, type RestReading } from '@powerlog/shared/workout';
import { useEffect, useState, type ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { Signal, TextVariant, Tone } from '@/theme';

/** The time, anew at each whole second from `origin`. Only the component that asks is redrawn. */
function useNow(origin: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const sinceLastTick = (((now - origin) % 1000) + 1000) % 1000;
    const timer = setTimeout(() => setNow(Date.now()), now + 1000 - sinceLastTick - Date.now());
    return () => clearTimeout(timer);
  }, [now, origin]);
  return now;
}

type RestFace = RestReading & { text: string; tone: Signal; isOver: boolean };

const REST_TONES = { resting: 'accent', closing: 'warning', over: 'done', stale: 'done' } as const;

export function useRestFace(rest: Rest): RestFace {
  const reading = restAt(rest, useNow(rest.endsAt));
  const isOver = reading.shareLeft === 0;
  const text =
    reading.phase === 'stale' ? 'Rested' : `${isOver ? '+' : ''}${clockText(reading.seconds)}`;
  return { ...reading, text, isOver, tone: REST_TONES[reading.phase] };
}

type ClockProps = { variant: TextVariant };

export function RestTime({ rest, variant }: ClockProps & { rest: Rest }): ReactNode {
  const { text, tone } = useRestFace(rest);
  return (
    <Text testID="rest time" variant={variant} tone={tone} maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

export function ElapsedTime({
  startedAt,
  variant,
  tone,
}: ClockProps & { startedAt: string; tone?: Tone }): ReactNode {
  const start = Date.parse(startedAt);
  const now = useNow(start);
  return (
    <Text testID="elapsed time" variant={variant} tone={tone}>
      {clockText((now - start) / 1000)}
    </Text>
  );
}
