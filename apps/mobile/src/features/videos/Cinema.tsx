import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastFloor } from '@/components/ui';
import { maxWidth, palettes, SchemeContext, space } from '@/theme';

type CinemaProps = { top: ReactNode; bottom?: ReactNode; children?: ReactNode };

/** A picture that fills a black screen in both schemes, with a shaded bar over each edge. */
export function Cinema({ top, bottom, children }: CinemaProps): ReactNode {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <SchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={styles.screen}>
        <View style={[styles.bar, styles.topBar, sides, { paddingTop: insets.top }]}>
          <View style={styles.top}>{top}</View>
        </View>
        <View style={styles.picture}>{children}</View>
        {bottom && (
          <View style={[styles.bar, styles.bottomBar, sides, { paddingBottom: insets.bottom }]}>
            <ToastFloor />
            <View style={styles.bottom}>{bottom}</View>
          </View>
        )}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.canvas, overflow: 'hidden' },
  picture: { flex: 1, justifyContent: 'center' },
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1, backgroundColor: palettes.dark.scrim },
  topBar: { top: 0 },
  bottomBar: { bottom: 0 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.xs },
  bottom: {
    width: '100%',
    maxWidth: maxWidth.form,
    alignSelf: 'center',
    padding: space.sm,
    gap: space.xs,
  },
});
