import { fullDateText, localDate } from '@powerlog/shared/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useColors, useScheme } from '@/theme';
import { Button } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type DateFieldProps = FieldProps & {
  /** YYYY-MM-DD, with no zone. */
  value: string | null;
  onChange(value: string | null): void;
};

export function DateField({ value, onChange, ...field }: DateFieldProps): ReactNode {
  const styles = useFieldStyles();
  const scheme = useScheme();
  const colors = useColors();
  const [isPicking, setIsPicking] = useState(false);
  const date = value ? parseISO(value) : new Date();
  const shown = value ? fullDateText(value) : 'Choose a date';

  function pick(_event: unknown, picked: Date): void {
    setIsPicking(false);
    onChange(localDate(picked));
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ value: date, onValueChange: pick });
    else setIsPicking(true);
  }

  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${shown}`} onPress={open} style={styles.box}>
        <Icon name="calendar-outline" size={18} />
        <Text tone={value ? 'text' : 'faint'}>{shown}</Text>
      </Touchable>
      {isPicking && (
        <Sheet
          title={field.label}
          onClose={() => setIsPicking(false)}
          // The calendar reports changes only, so the day that it opens on needs a button.
          footer={<Button label="Done" kind="primary" onPress={() => pick(null, date)} />}
        >
          <DateTimePicker
            value={date}
            display="inline"
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={pick}
          />
        </Sheet>
      )}
    </Field>
  );
}
