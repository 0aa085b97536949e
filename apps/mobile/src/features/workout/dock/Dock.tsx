import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme';
import { findSet, useLogged, type LogState } from '../log/state';
import { Keypad } from './Keypad';
import { RatingPrompt } from './RatingPrompt';
import { RestBar } from './RestBar';

function unratedSet(state: LogState): ReturnType<typeof findSet> {
  const set = findSet(state, state.ratingId);
  return set?.status === 'done' && set.rpe === null && !set.isWarmup ? set : undefined;
}

/** The bottom edge, under the thumb. It takes room from the table rather than covering it. */
export function Dock(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const edited = useLogged((state) => findSet(state, state.entry?.setId ?? null));
  const field = useLogged((state) => state.entry?.field);
  const unrated = useLogged(unratedSet);
  const rest = useLogged((state) => state.rest);
  if (!edited && !unrated && !rest) return null;
  return (
    <View style={[styles.dock, { paddingBottom: bottom }]}>
      {edited && field ? (
        <Keypad set={edited} field={field} />
      ) : (
        <>
          {unrated && <RatingPrompt set={unrated} />}
          {rest && <RestBar rest={rest} />}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
