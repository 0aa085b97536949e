import type { Row } from '@powerlog/shared/entities';
import { desc } from 'drizzle-orm';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, EmptyState, Notice } from '@/components/ui';
import { programs, useLocalQuery, type Orm } from '@/db';
import { NewProgramButtons } from '@/features/programs';

/** A draft that waits to be activated, or else the program that has just ended. */
async function readWorthMentioning(orm: Orm): Promise<Row<'Program'> | null> {
  const all = await orm
    .select()
    .from(programs)
    .orderBy(desc(programs.activatedAt), desc(programs.createdAt));
  const draft = all.find(({ status }) => status === 'draft');
  return draft ?? (all[0]?.status === 'completed' ? all[0] : null);
}

export function NoProgram(): ReactNode {
  const { data: program } = useLocalQuery(['idle-program'], ['Program'], readWorthMentioning);
  const isDraft = program?.status === 'draft';
  return (
    <>
      {program && (
        <Notice
          tone={isDraft ? undefined : 'done'}
          icon={isDraft ? undefined : 'checkmark-circle'}
          message={
            isDraft ? `“${program.name}” is ready to activate.` : `You completed “${program.name}”.`
          }
          action={
            <Button
              kind="quiet"
              label="Open"
              onPress={() => router.push(`/program/${program.id}`)}
            />
          }
        />
      )}
      <EmptyState icon="barbell-outline" title="No program — create or import one">
        <NewProgramButtons />
      </EmptyState>
    </>
  );
}
