import { createPortal } from 'react-dom';
import type * as Native from './TopLayer';

const ABOVE_MODALS = {
  position: 'fixed',
  inset: 0,
  zIndex: 10_000,
  pointerEvents: 'none',
} as const;

export const TopLayer: typeof Native.TopLayer = ({ children }) =>
  createPortal(<div style={ABOVE_MODALS}>{children}</div>, document.body);
