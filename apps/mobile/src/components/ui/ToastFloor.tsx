import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

type Floor = (report: (y: number) => void) => void;

const floors = new Set<Floor>();

/** Marks the top of the controls along the bottom edge. A toast stays above the highest mark. */
export function ToastFloor(): ReactNode {
  const mark = useRef<View>(null);
  const navigation = use(NavigationContext);
  useEffect(() => {
    const floor: Floor = (report) => {
      if (navigation?.isFocused() !== false) mark.current?.measureInWindow((_x, y) => report(y));
    };
    floors.add(floor);
    return () => void floors.delete(floor);
  }, [navigation]);
  return <View ref={mark} collapsable={false} />;
}

/** Reports the highest mark so far as each one on show answers, in points from the window's top. */
export function measureFloors(report: (y: number) => void): void {
  let highest = Infinity;
  for (const floor of floors) {
    floor((y) => {
      // A screen that is not laid out answers 0.
      if (y > 0) report((highest = Math.min(highest, y)));
    });
  }
}
