import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export type OverlayProps = { label: string; onClose(): void; children: ReactNode };

/** A layer above every screen. Not a native modal: iOS cannot show one while another is closing. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View aria-modal onAccessibilityEscape={onClose} style={styles.layer}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
