import type { Bar } from '@powerlog/shared/entities';
import {
  barUnit,
  barWeight,
  formatBarWeight,
  MAX_GYM_ITEMS,
  sleeveLength,
} from '@powerlog/shared/plates';
import { formatNumber } from '@powerlog/shared/units';
import { type ReactNode, useState } from 'react';
import { ListRow, RowGroup, Section } from '@/components/ui';
import { BarSheet } from './BarSheet';
import type { Gym } from './queries';

function describeBar(gym: Gym, bar: Bar): string {
  const sleeve = `${sleeveLength(bar)} mm sleeve`;
  if (barUnit(gym, bar) === gym.unit) return sleeve;
  return `Counts as ${formatNumber(barWeight(gym, bar))} ${gym.unit} · ${sleeve}`;
}

export function BarList({ gym }: { gym: Gym }): ReactNode {
  const [editing, setEditing] = useState<Bar | 'new' | null>(null);
  return (
    <Section title="Bars">
      <RowGroup>
        {gym.bars.map((bar) => (
          <ListRow
            key={bar.name}
            title={bar.name}
            detail={describeBar(gym, bar)}
            value={formatBarWeight(gym, bar)}
            onPress={() => setEditing(bar)}
          />
        ))}
        {gym.bars.length < MAX_GYM_ITEMS && (
          <ListRow
            icon="add"
            tone="accent"
            title="Add bar"
            trailing={null}
            onPress={() => setEditing('new')}
          />
        )}
      </RowGroup>
      {editing && (
        <BarSheet
          gym={gym}
          bar={editing === 'new' ? null : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
