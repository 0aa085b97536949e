import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { attempt, confirm, goBack, MenuSheet } from '@/components/ui';
import { write } from '@/db';
import { preferences } from '@/features/preferences';
import { archiveProgram, deleteProgram } from './data/program-status';
import { draftOfProgram, type StoredProgram } from './data/read-program';
import { saveDraft } from './data/save-draft';

/** A finished workout stays finished, so another cycle is a fresh copy. */
export function runAgain(stored: StoredProgram): Promise<boolean> {
  const { source, templateKey, maxKind, loadSource, note, trainingMaxes: maxes } = stored.program;
  const options = {
    source,
    templateKey,
    maxKind,
    loadSource,
    note,
    maxes,
    unit: preferences().unit,
  };
  return attempt('The program was not copied', async () => {
    const id = await write((tx) => saveDraft(tx, draftOfProgram(stored), options));
    router.replace(`/program/${id}`);
  });
}

async function askToDelete({ program }: StoredProgram): Promise<void> {
  const isSure = await confirm({
    title: `Delete “${program.name}”?`,
    message: 'Workouts that you logged from it stay in your history.',
    action: 'Delete program',
    destructive: true,
  });
  if (!isSure) return;
  if (
    await attempt('The program was not deleted', () => write((tx) => deleteProgram(tx, program.id)))
  )
    goBack();
}

type ProgramMenuProps = { stored: StoredProgram; onSchedule(): void; onClose(): void };

export function ProgramMenu({ stored, onSchedule, onClose }: ProgramMenuProps): ReactNode {
  const { id, name, status } = stored.program;
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        status === 'active' && {
          title: 'Change dates or week',
          icon: 'calendar-outline',
          onPress: onSchedule,
        },
        status !== 'archived' && {
          title: 'Archive',
          icon: 'archive-outline',
          onPress: () =>
            attempt('The program was not archived', () => write((tx) => archiveProgram(tx, id))),
        },
        {
          title: 'Delete',
          icon: 'trash-outline',
          tone: 'danger',
          onPress: () => askToDelete(stored),
        },
      ]}
    />
  );
}
