import { useState, type ReactNode } from 'react';
import { attempt, Icon, ListRow, RowGroup } from '@/components/ui';
import { exportCsv, exportJson } from './export';

export function ExportRows(): ReactNode {
  const [isBusy, setIsBusy] = useState(false);

  async function run(makeFile: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    await attempt('The export was not made', makeFile);
    setIsBusy(false);
  }

  const row = { disabled: isBusy, trailing: <Icon name="share-outline" size={18} tone="faint" /> };
  return (
    <RowGroup>
      <ListRow
        {...row}
        icon="grid-outline"
        title="Export CSV"
        detail="Every set, for a coach or a spreadsheet"
        onPress={() => run(exportCsv)}
      />
      <ListRow
        {...row}
        icon="code-slash-outline"
        title="Export JSON"
        detail="Everything, with programs and gyms"
        onPress={() => run(exportJson)}
      />
    </RowGroup>
  );
}
