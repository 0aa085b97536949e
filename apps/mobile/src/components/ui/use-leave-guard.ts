import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { askBeforePageCloses } from '@/platform/page-close';
import { confirmDiscard } from './confirm';

/** Asks before Back drops unsaved edits. Call what it returns just before leaving after a save. */
export function useLeaveGuard(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useEffect(() => (hasEdits ? askBeforePageCloses() : undefined), [hasEdits]);
  usePreventRemove(hasEdits, async ({ data }) => {
    const mayLeave = isSaved.current || (await confirmDiscard('Discard your changes?'));
    if (mayLeave) navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
  };
}
