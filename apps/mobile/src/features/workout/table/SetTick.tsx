import type { LoggedSet } from '@powerlog/shared/workout';
import type { ReactNode } from 'react';
import { Icon, Touchable, type IconName } from '@/components/ui';
import { corner, size, themedStyles, useColors } from '@/theme';
import { completeSet, undoSet } from '../commands/sets';
import { useLog } from '../log/state';
import { oneLine } from './columns';

type SetTickProps = { set: LoggedSet; name: string; isCurrent: boolean };

const ICONS: Record<LoggedSet['status'], IconName> = {
  pending: 'checkmark-sharp',
  done: 'checkmark-sharp',
  missed: 'close-sharp',
  skipped: 'arrow-undo',
};

/** Logs the set, and on a second press takes it back. */
export function SetTick({ set, name, isCurrent }: SetTickProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const log = useLog();
  const isPending = set.status === 'pending';
  const look = isPending && isCurrent ? 'next' : set.status;
  const ink = {
    next: colors.accent,
    pending: colors.faint,
    skipped: colors.muted,
    done: colors.canvas,
    missed: colors.canvas,
  }[look];
  return (
    <Touchable
      aria-label={isPending ? `Complete ${name}` : `Undo ${name}, ${set.status}`}
      onPress={() => (isPending ? completeSet(log, set.id) : undoSet(log, set))}
      style={[oneLine.tick, styles.tick, styles[look]]}
    >
      <Icon name={ICONS[set.status]} size={22} color={ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tick: {
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corner.control,
  },
  pending: { backgroundColor: colors.fill },
  next: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  done: { backgroundColor: colors.done },
  missed: { backgroundColor: colors.danger },
  skipped: {},
}));
