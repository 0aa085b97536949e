import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { withdrawOffer } from '@/components/ui';
import { SyncRunner } from '@/features/sync';
import { UploadRunner } from '@/features/videos';
import { themedStyles, useColors, useIsWide } from '@/theme';
import { WideTabs } from './WideTabs';

export function SignedInApp(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  // An Undo must not outlive its account.
  useEffect(() => withdrawOffer, []);
  // What shows behind the corners of a screen as it slides.
  const backdrop = { ...DefaultTheme.colors, background: useColors().canvas };
  return (
    <View style={styles.frame}>
      {isWide && <WideTabs />}
      <View role="main" style={styles.main}>
        <ThemeProvider value={{ ...DefaultTheme, colors: backdrop }}>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: styles.main,
              // iOS 26 would go back on any drag to the right, such as a video's or a chart's.
              fullScreenGestureEnabled: false,
            }}
          />
        </ThemeProvider>
      </View>
      <SyncRunner />
      <UploadRunner />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, backgroundColor: colors.canvas },
}));
