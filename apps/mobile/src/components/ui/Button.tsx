import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { corner, size, space, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';

type ButtonProps = {
  label: string;
  onPress(): void;
  /** One primary a view. */
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Read in place of the label, where that alone would be unclear. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({ kind = 'secondary', icon, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const [fill, ink] = {
    primary: [colors.accent, colors.onAccent],
    secondary: [colors.fill, colors.text],
    quiet: [undefined, colors.accent],
    danger: [colors.dangerTint, colors.danger],
  }[kind];
  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      buttonColor={fill}
      textColor={ink}
      icon={icon && (({ color }) => <Icon name={icon} size={18} color={color} />)}
      loading={props.busy}
      disabled={props.disabled || props.busy}
      onPress={() => props.onPress()}
      accessibilityLabel={props.spokenLabel ?? props.label}
      maxFontSizeMultiplier={1.6}
      style={[styles.button, props.style]}
      contentStyle={props.large ? styles.large : styles.regular}
      labelStyle={[
        styles.label,
        props.large && styles.largeLabel,
        fill && (icon || props.busy) && styles.afterIcon,
      ]}
    >
      {props.label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corner.control },
  regular: { minHeight: size.touch },
  large: { minHeight: size.largeControl },
  label: { marginHorizontal: space.lg, flexShrink: 1 },
  afterIcon: { marginLeft: space.xxl },
  largeLabel: { fontSize: 17, lineHeight: 22 },
});
