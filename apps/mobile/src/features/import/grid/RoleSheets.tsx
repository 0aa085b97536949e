import {
  COLUMN_ROLES,
  columnLetters,
  ROW_ROLES,
  type Sheet,
  type SheetMapping,
} from '@powerlog/shared/import';
import { rowsLike, withRole } from '@powerlog/shared/import-review';
import { counted } from '@powerlog/shared/wording';
import { useState, type ReactNode } from 'react';
import { Divider, ListRow, RadioChips, Sheet as Panel, SwitchRow } from '@/components/ui';
import { COLUMN_ROLE_WORDS, ROW_ROLE_WORDS } from './roles';

type RoleSheetProps = {
  sheet: Sheet;
  index: number;
  mapping: SheetMapping;
  onChange(mapping: SheetMapping): void;
  onClose(): void;
};

function sampleOf(cells: (string | undefined)[]): string {
  return [...new Set(cells.filter(Boolean))].slice(0, 4).join(' · ').slice(0, 80);
}

export function ColumnRoleSheet({
  sheet,
  index,
  mapping,
  onChange,
  onClose,
}: RoleSheetProps): ReactNode {
  return (
    <Panel
      title={`What is in column ${columnLetters(index)}?`}
      subtitle={sampleOf(sheet.rows.map((cells) => cells[index]))}
      onClose={onClose}
    >
      <RadioChips
        label="Meaning of the column"
        choices={COLUMN_ROLES.map((value) => ({ value, label: COLUMN_ROLE_WORDS[value] }))}
        value={mapping.columns[index]}
        onChange={(role) => {
          onClose();
          onChange({ ...mapping, columns: withRole(mapping.columns, [index], role) });
        }}
      />
    </Panel>
  );
}

export function RowRoleSheet({
  sheet,
  index,
  mapping,
  onChange,
  onClose,
}: RoleSheetProps): ReactNode {
  const alike = rowsLike(sheet, index);
  const [takesAll, setTakesAll] = useState(true);
  return (
    <Panel
      flush
      title={`What is row ${index + 1}?`}
      subtitle={sampleOf(sheet.rows[index] ?? [])}
      onClose={onClose}
    >
      {alike.length > 1 && (
        <>
          <SwitchRow
            title={`And ${counted(alike.length - 1, 'row')} like it`}
            isOn={takesAll}
            onChange={setTakesAll}
          />
          <Divider />
        </>
      )}
      {[...ROW_ROLES, undefined].map((role) => (
        <ListRow
          key={role ?? 'none'}
          {...(role ? ROW_ROLE_WORDS[role] : { title: 'An ordinary row' })}
          selected={mapping.rows[index] === role}
          onPress={() => {
            onClose();
            onChange({
              ...mapping,
              rows: withRole(mapping.rows, takesAll ? alike : [index], role),
            });
          }}
        />
      ))}
    </Panel>
  );
}
