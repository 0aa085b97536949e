import type { Bar } from '@powerlog/shared/entities';
import { type Equipment, nextLoadable } from '@powerlog/shared/plates';
import { otherUnit } from '@powerlog/shared/units';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Field, Icon, IconButton, Inline, Text, Touchable } from '@/components/ui';
import { corner, size, space, themedStyles, typography, useColors } from '@/theme';
import type { Target } from './use-target';

type TargetFieldProps = { target: Target; gym: Equipment; bar: Bar };

const HEIGHT = 60;

/** A plain input rather than the kit's, for its size and because each key redraws the plates. */
export function TargetField({ target, gym, bar }: TargetFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const step = (direction: 1 | -1): void =>
    target.set(nextLoadable(target.kg ?? 0, direction, gym, bar));
  return (
    <Field hideLabel label="Target weight" error={target.error}>
      <Inline>
        <IconButton
          filled
          icon="remove"
          label="Next lighter weight"
          disabled={target.kg === null}
          onPress={() => step(-1)}
          style={styles.step}
        />
        <View style={[styles.box, isFocused && styles.focused, !!target.error && styles.refused]}>
          <TextInput
            aria-label={`Target weight in ${target.unit}`}
            aria-invalid={!!target.error}
            value={target.text}
            onChangeText={target.type}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            placeholder="0"
            placeholderTextColor={colors.faint}
            selectionColor={colors.faint}
            cursorColor={colors.accent}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxLength={8}
            maxFontSizeMultiplier={1.2}
            style={styles.input}
          />
          <Touchable
            aria-label={`${target.unit}, switch to ${otherUnit(target.unit)}`}
            onPress={target.switchUnit}
            style={styles.unit}
          >
            <Text variant="figure" tone="muted" maxFontSizeMultiplier={1.2}>
              {target.unit}
            </Text>
            <Icon name="swap-vertical" size={14} tone="faint" />
          </Touchable>
        </View>
        <IconButton
          filled
          icon="add"
          label="Next heavier weight"
          onPress={() => step(1)}
          style={styles.step}
        />
      </Inline>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { width: size.largeControl, height: HEIGHT },
  box: {
    flex: 1,
    minWidth: 0,
    height: HEIGHT,
    flexDirection: 'row',
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  refused: { borderColor: colors.danger },
  input: {
    ...typography.readout,
    flex: 1,
    minWidth: 0,
    paddingVertical: 0,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    color: colors.text,
  },
  unit: {
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
  },
}));
