import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** The browser's modal keeps focus inside and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
