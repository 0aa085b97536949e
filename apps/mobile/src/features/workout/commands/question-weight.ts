import { formatWeight } from '@powerlog/shared/units';
import { doubtWeight } from '@powerlog/shared/workout';
import { confirm } from '@/components/ui';
import { preferences } from '@/features/preferences';
import { findSet, historyOf, type Log } from '../log/state';

/** Asks, once, whether an unlikely weight is right. Null when there is nothing to ask. */
export function questionWeight(log: Log, setId: string): Promise<boolean> | null {
  const { sets, surroundings, vouchedWeights } = log.getState();
  const set = findSet({ sets }, setId);
  if (!set?.weight || vouchedWeights.includes(set.weight)) return null;
  const doubt = doubtWeight(sets, set, historyOf(surroundings, set.exerciseId));
  if (!doubt) return null;
  const { weight } = set;
  const { unit } = preferences();
  return confirm({
    title: `Really ${formatWeight(weight, unit)}?`,
    message: doubt.best
      ? `That is far above your best of ${formatWeight(doubt.best, unit, 1)} for this exercise.`
      : 'That is a very heavy weight for a first set.',
    action: `Log ${formatWeight(weight, unit)}`,
    cancel: 'Change it',
  }).then((stands) => {
    if (stands) log.setState({ vouchedWeights: [...vouchedWeights, weight] });
    return stands;
  });
}
