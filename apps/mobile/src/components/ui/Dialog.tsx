import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { corner, maxWidth, space, themedStyles } from '@/theme';
import { Overlay, type OverlayProps } from './Overlay';

// With any index, even -1, the web's modal would give the scrim the first focus.
const NEVER_FOCUSED = (Platform.OS === 'web' ? null : -1) as -1;

export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={NEVER_FOCUSED}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, useStyles().scrim]}
    />
  );
}

/** A panel in the middle of the window. */
export function Dialog({
  children,
  tall,
  ...overlay
}: OverlayProps & { tall?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Overlay {...overlay}>
      <View style={styles.centre}>
        <View style={[styles.panel, tall && styles.tall]}>{children}</View>
        <Scrim onPress={overlay.onClose} />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: maxWidth.dialog,
    maxHeight: '90%',
    borderRadius: corner.sheet,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  tall: { height: '90%' },
}));
