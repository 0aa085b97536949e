import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

type Gap = keyof typeof space | 'none';
type BoxProps = ViewProps & { gap?: Gap; grow?: boolean };

export function Column({ gap = 'md', grow, style, ...rest }: BoxProps): ReactNode {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Inline({
  gap = 'sm',
  grow,
  wrap,
  style,
  ...rest
}: BoxProps & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[styles.inline, gaps[gap], grow && styles.grow, wrap && styles.wrap, style]}
    />
  );
}

const gaps = StyleSheet.create({
  none: {},
  ...Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
} as Record<Gap, { gap?: number }>);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
