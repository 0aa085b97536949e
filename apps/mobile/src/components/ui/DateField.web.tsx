import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fonts, size, useColors, useScheme } from '@/theme';
import type { DateFieldProps } from './DateField';
import { Field, useFieldStyles } from './Field';

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactNode {
  const styles = useFieldStyles();
  const colors = useColors();
  const scheme = useScheme();
  return (
    <Field {...field}>
      <View style={styles.box}>
        <input
          type="date"
          aria-label={field.label}
          max="9999-12-31"
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value || null)}
          style={{
            flex: 1,
            minWidth: 0,
            height: size.touch,
            padding: 0,
            border: 0,
            background: 'none',
            color: colors.text,
            colorScheme: scheme,
            font: `16px ${fonts.regular}`,
          }}
        />
      </View>
    </Field>
  );
}
