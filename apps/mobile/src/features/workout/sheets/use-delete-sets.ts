import type { Sets } from '@powerlog/shared/workout';
import { useClipCounts } from '@/features/videos';
import { deleteSets } from '../commands/sets';
import { useLog, useLogged } from '../log/state';

export function useDeleteSets(): (sets: Sets, message: string) => void {
  const log = useLog();
  const clipCounts = useClipCounts(useLogged((state) => state.session.id));
  return (sets, message) =>
    void deleteSets(
      log,
      sets,
      message,
      sets.some((set) => set.id in clipCounts),
    );
}
