import { dateText } from '@powerlog/shared/calendar';
import { OPEN_RANGE, orderedRange, rangeText, type Range } from '@powerlog/shared/ranges';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Chip } from './Chip';
import { DateField } from './DateField';
import { Inline } from './layout';
import { Sheet } from './Sheet';

export type RangeEditorProps<End> = { value: Range<End>; onChange(value: Range<End>): void };

type RangeChipProps<End> = RangeEditorProps<End> & {
  title: string;
  /** The range in words, or null while it is open at both ends. */
  text: string | null;
  renderEditor(props: RangeEditorProps<End>): ReactNode;
};

/** A filter that keeps what lies between two ends, which are edited in a sheet. */
export function RangeChip<End extends number | string>({
  title,
  text,
  value,
  onChange,
  renderEditor,
}: RangeChipProps<End>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const apply = (range: Range<End>): void => {
    setIsOpen(false);
    onChange(orderedRange(range));
  };
  return (
    <>
      <Chip
        label={text ?? title}
        spokenLabel={text ? `${title}: ${text}` : title}
        selected={!!text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {renderEditor({ value, onChange: apply })}
        </Sheet>
      )}
    </>
  );
}

export function RangeButtons({
  onClear,
  onApply,
}: {
  onClear(): void;
  onApply(): void;
}): ReactNode {
  return (
    <Inline>
      <Button label="Clear" onPress={onClear} style={styles.half} />
      <Button label="Apply" kind="primary" onPress={onApply} style={styles.half} />
    </Inline>
  );
}

export function DateRangeChip(props: RangeEditorProps<string>): ReactNode {
  return (
    <RangeChip
      {...props}
      title="Date"
      text={rangeText(props.value, dateText)}
      renderEditor={(editor) => <DateRangeEditor {...editor} />}
    />
  );
}

function DateRangeEditor({ value, onChange }: RangeEditorProps<string>): ReactNode {
  const [dates, setDates] = useState(value);
  return (
    <>
      <DateField
        label="From"
        value={dates.from}
        onChange={(from) => setDates({ ...dates, from })}
      />
      <DateField label="To" value={dates.to} onChange={(to) => setDates({ ...dates, to })} />
      <RangeButtons onClear={() => onChange(OPEN_RANGE)} onApply={() => onChange(dates)} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
