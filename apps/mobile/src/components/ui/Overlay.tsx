import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useCarriedContexts } from './carried-context';

export type OverlayProps = { label: string; onClose(): void; children: ReactNode };

/** A layer above every screen. Not a native modal: iOS cannot show one while another is closing. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const content = useCarriedContexts(children);
  useEffect(() => Keyboard.dismiss(), []);
  // Back goes to the newest listener, so listening anew would take it from a dialog above.
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View aria-modal onAccessibilityEscape={onClose} style={styles.layer}>
          {content}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
