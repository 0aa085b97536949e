import { loadBar } from '../plates';
import { isUntouched, withValues, type LoggedSet, type Sets } from './sets';
import { isSameWeight, loadable, suggestLoad, type Setting, type Suggestion } from './suggestions';

type ChooseWeight = (sets: Sets, set: LoggedSet) => number | null;

/** Goes from the top down, so that a back-off sees its top set's new weight. */
function reweigh(sets: Sets, choose: ChooseWeight): Sets {
  const next = [...sets];
  next.forEach((set, index) => {
    if (!isUntouched(set)) return;
    const weight = choose(next, set);
    if (!isSameWeight(weight, set.weight)) next[index] = withValues(set, { weight });
  });
  return next;
}

function agreed(suggestion: Suggestion | null): number | null {
  return suggestion && !suggestion.needsConsent ? suggestion.weight : null;
}

/**
 * Passes a change on to the untouched sets. Only a set whose suggestion moved is rewritten, so a
 * weight that was re-rounded or copied stays put until there is news for it.
 */
export function followLoads(before: Sets, after: Sets, setting: Setting): Sets {
  const earlier = new Map(before.map((set) => [set.id, set]));
  return reweigh(after, (sets, set) => {
    const was = earlier.get(set.id);
    const suggestion = suggestLoad(sets, set, setting);
    const weight = agreed(suggestion);
    if (!was) return suggestion?.reason.kind === 'today' ? weight : (set.weight ?? weight);
    if (was.exerciseId !== set.exerciseId) return weight;
    // Losing the set it followed, being reopened or being cleared is no reason to change.
    if (weight === null || suggestion?.reason.kind === 'lastTime' || !isUntouched(was)) {
      return set.weight;
    }
    return isSameWeight(weight, agreed(suggestLoad(before, was, setting))) ? set.weight : weight;
  });
}

/** After a change of gym or bar: from the unrounded source again, so that going back restores. */
export function refitLoads(sets: Sets, setting: Setting): Sets {
  return reweigh(sets, (current, set) => {
    if (!setting.liftOf(set.exerciseId).bar) return set.weight;
    const weight = agreed(suggestLoad(current, set, setting)) ?? set.weight;
    return weight ? loadable(weight, set, setting) : weight;
  });
}

/** What is really on the bar: 100 kg asked of a 45 lb bar and kilo plates is 100.41. */
export function trueWeight(set: LoggedSet, setting: Setting): number | null {
  const { bar } = setting.liftOf(set.exerciseId);
  const loading = bar && set.weight ? loadBar(set.weight, setting.gym, bar) : null;
  const isOff = loading?.outcome === 'met' && !isSameWeight(loading.totalKg, set.weight);
  return isOff ? loading.totalKg : set.weight;
}
