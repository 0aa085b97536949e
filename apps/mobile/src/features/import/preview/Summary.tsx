import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import type { ReactNode } from 'react';
import { Column, TextField } from '@/components/ui';
import { changeReview, usePending, type Pending } from '../pending';
import { sizeText } from '../words';
import { Findings, type FindingPanel } from './Findings';
import { Switches, type SwitchPanel } from './Switches';

export type Panel = FindingPanel | SwitchPanel;

type SummaryProps = { pending: Pending; onOpen(panel: Panel): void };

/** What stands above the grid: the name, what needs a look, and the switches for the whole file. */
export function Summary({ pending, onOpen }: SummaryProps): ReactNode {
  return (
    <Column gap="lg">
      <NameField hint={sizeText(pending.review.draft)} />
      <Findings review={pending.review} onOpen={onOpen} />
      <Switches pending={pending} onOpen={onOpen} />
    </Column>
  );
}

function NameField({ hint }: { hint: string }): ReactNode {
  return (
    <TextField
      label="Program name"
      hideLabel
      placeholder="Program name"
      hint={hint}
      maxLength={MAX_NAME_LENGTH}
      value={usePending()?.review.draft.name ?? ''}
      onChangeText={(name) =>
        changeReview((review) => ({ ...review, draft: { ...review.draft, name } }))
      }
    />
  );
}
