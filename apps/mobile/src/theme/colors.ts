const dark = {
  canvas: '#000000',
  card: '#0C0C0F',
  raised: '#16161A',
  fill: '#1E1E24',
  pressed: '#26262E',
  thumb: '#3A3A46',
  divider: '#22222A',
  outline: '#3A3A46',
  text: '#F5F5F7',
  muted: '#A1A1AC',
  faint: '#8E8E99',
  accent: '#D2F34B',
  onAccent: '#12180A',
  accentTint: 'rgba(210, 243, 75, 0.15)',
  done: '#63CC5A',
  doneTint: 'rgba(99, 204, 90, 0.16)',
  warning: '#E8913C',
  warningTint: 'rgba(232, 145, 60, 0.16)',
  danger: '#F2757C',
  dangerTint: 'rgba(236, 90, 98, 0.16)',
  record: '#F5C445',
  recordTint: 'rgba(245, 196, 69, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.72)',
  shadow: 'transparent',
};

export type Colors = typeof dark;

const light: Colors = {
  canvas: '#F4F4F6',
  card: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#E9E9EE',
  pressed: '#DEDEE5',
  thumb: '#FFFFFF',
  divider: '#E2E2E8',
  outline: '#C9C9D2',
  text: '#111114',
  muted: '#52525C',
  faint: '#61616C',
  accent: '#4D6708',
  onAccent: '#FFFFFF',
  accentTint: 'rgba(163, 209, 30, 0.22)',
  done: '#2A6B1E',
  doneTint: 'rgba(42, 107, 30, 0.10)',
  warning: '#9A4506',
  warningTint: 'rgba(163, 74, 7, 0.10)',
  danger: '#B3242C',
  dangerTint: 'rgba(179, 36, 44, 0.10)',
  record: '#6E5C00',
  recordTint: 'rgba(110, 92, 0, 0.10)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(17, 17, 20, 0.07)',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** The roles that have a tint to stand on. */
export type Signal = 'accent' | 'done' | 'warning' | 'danger' | 'record';
/** The colours that text and icons may take. */
export type Tone = Signal | 'text' | 'muted' | 'faint' | 'onAccent';
