import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/**
 * Around the whole app, for the top layer's swipes. That layer cannot bring a gesture root of its
 * own: on Android one ignores `pointerEvents`, and would take every touch meant for the screen.
 */
export function TopLayerHost({ children }: { children: ReactNode }): ReactNode {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}

/** Above sheets and dialogs. On a phone, standing last in the host is enough. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.layer}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
