import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { palettes, type Colors, type Scheme } from './colors';
import { WIDE_WINDOW } from './scales';

/** Provide "dark" around anything that is dark in both schemes, such as the camera. */
export const SchemeContext = createContext<Scheme>('dark');

/** What the device asks for. Dark when it does not say. */
export function useDeviceScheme(): Scheme {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Gives a hook whose styles are built once a scheme, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme): Styles =>
    (built[scheme] ??= StyleSheet.create<Styles>(build(palettes[scheme])));
  return function useStyles(): Styles {
    return stylesFor(useScheme());
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}
