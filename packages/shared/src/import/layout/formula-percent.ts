import { fillFrom, type SetGroup } from '../notation/group';
import { factsAt, type Grid } from './grid';

/** A load's formula gives the percent behind it, even where the cached load is 0 or an error. */
export function withFormula(
  groups: SetGroup[],
  grid: Grid,
  row: number,
  columns: number[],
): SetGroup[] {
  const { percent, added } =
    columns.map((column) => factsAt(grid, row, column)).find((facts) => facts.percent) ?? {};
  const [group = {}] = groups;
  if (!percent || groups.length > 1 || group.rpe) return groups;
  const isSame = !group.percent || group.percent[0]?.low === percent;
  return isSame ? [fillFrom(group, { percent: [{ low: percent }], added })] : groups;
}
