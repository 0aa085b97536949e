import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { palettes, type Scheme } from './colors';
import { typography } from './typography';

export function paperTheme(scheme: Scheme): typeof MD3DarkTheme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  const face = { fontWeight: 'normal', letterSpacing: 0 } as const;
  return {
    ...base,
    fonts: {
      ...base.fonts,
      labelLarge: { ...typography.strong, ...face },
      // Safari zooms into a field whose text is under 16.
      bodyLarge: { ...typography.body, ...face, fontSize: 16 },
    },
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.canvas,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.faint,
      surfaceDisabled: colors.fill,
      onSurfaceDisabled: colors.faint,
      outline: colors.outline,
      error: colors.danger,
    },
  };
}
