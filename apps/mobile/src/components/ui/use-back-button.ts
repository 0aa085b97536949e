import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back for as long as it is mounted. The last one mounted gets it. */
export function useBackButton(onBack: () => void): void {
  // Listening anew at each render would take Back from a dialog above.
  const hear = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      hear();
      return true;
    });
    return () => listener.remove();
  }, []);
}
