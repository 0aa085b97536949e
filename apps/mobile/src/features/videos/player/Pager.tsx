import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { duration } from '@/theme';

type PagerProps = {
  index: number;
  count: number;
  onStep(direction: number): void;
  onTap(): void;
  renderPage(position: number): ReactNode;
};

const DRAG_START = 10;
/** The share of a page that a drag must cover, counting a fifth of a second of its speed. */
const TURNING_POINT = 0.25;
const COAST_SECONDS = 0.2;
const RESISTANCE_AT_ENDS = 0.25;
const SLIDE = { duration: duration.content };

/** Swipes sideways through pages, of which only the present one and its two neighbours exist. */
export function Pager({ index, count, onStep, onTap, renderPage }: PagerProps): ReactNode {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, SLIDE)), [index, position]);

  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-DRAG_START, DRAG_START])
    .onUpdate(({ translationX }) => {
      'worklet';
      const moved = -translationX / width;
      const isPastEnd = index + moved < 0 || index + moved > count - 1;
      position.set(index + moved * (isPastEnd ? RESISTANCE_AT_ENDS : 1));
    })
    .onEnd(({ translationX, velocityX }) => {
      'worklet';
      const moved = -(translationX + velocityX * COAST_SECONDS) / width;
      const wanted = index + (Math.abs(moved) > TURNING_POINT ? Math.sign(moved) : 0);
      const target = Math.min(count - 1, Math.max(0, wanted));
      position.set(withTiming(target, SLIDE));
      if (target !== index) scheduleOnRN(onStep, target - index);
    });
  const tap = Gesture.Tap().maxDistance(DRAG_START).runOnJS(true).onStart(onTap);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(swipe, tap)}>
        <View
          testID="pager"
          style={styles.fills}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.fills, slid]}>
            {[index - 1, index, index + 1]
              .filter((page) => page >= 0 && page < count)
              .map((page) => (
                <View
                  key={page}
                  aria-hidden={page !== index}
                  style={[styles.page, { width, left: page * width }]}
                >
                  {renderPage(page)}
                </View>
              ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  // A browser would drag a thumbnail, or lose the swipe when the video replaces it.
  page: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
