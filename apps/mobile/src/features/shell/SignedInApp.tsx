import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SyncRunner } from '@/features/sync';
import { UploadRunner } from '@/features/videos';
import { themedStyles, useIsWide } from '@/theme';
import { SideRail } from './SideRail';

export function SignedInApp(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.frame}>
      {isWide && <SideRail />}
      <View role="main" style={styles.main}>
        <Stack screenOptions={{ headerShown: false, contentStyle: styles.main }} />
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
