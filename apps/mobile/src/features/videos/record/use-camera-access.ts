import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { cameraAccess } from '@/platform/camera';

/** `isAllowed` is undefined while the lifter is being asked. */
export function useCameraAccess(): { isAllowed: boolean | undefined; askAgain(): void } {
  const [isAllowed, setIsAllowed] = useState<boolean>();
  const [asks, setAsks] = useState(1);

  useEffect(() => {
    cameraAccess.request().then(setIsAllowed, () => setIsAllowed(false));
  }, [asks]);

  useEffect(() => {
    if (isAllowed !== false) return;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') void cameraAccess.check().then(setIsAllowed);
    });
    return () => watching.remove();
  }, [isAllowed]);

  return { isAllowed, askAgain: () => setAsks(asks + 1) };
}
