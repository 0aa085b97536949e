import { NO_CLIP_FILTER, type ClipFilter } from '@powerlog/shared/videos';
import { create } from 'zustand';
import { useSignIn } from '@/features/auth';

/** The grid sets it, and the player swipes through what it keeps. */
export const useClipFilter = create<ClipFilter>(() => NO_CLIP_FILTER);

export function setClipFilter(changes: Partial<ClipFilter>): void {
  useClipFilter.setState(changes);
}

useSignIn.subscribe(() => setClipFilter(NO_CLIP_FILTER));
