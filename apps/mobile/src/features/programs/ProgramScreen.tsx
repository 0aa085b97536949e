import { hasLoadChoice, maxesText, nextSession, weeksOf } from '@powerlog/shared/programs';
import { counted, dotted } from '@powerlog/shared/wording';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  attempt,
  Badge,
  Button,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Segmented,
  Text,
} from '@/components/ui';
import { write } from '@/db';
import { useDefaultGym } from '@/features/gyms';
import { usePreferences } from '@/features/preferences';
import type { StoredProgram } from './data/read-program';
import { ProgramMenu, runAgain } from './ProgramMenu';
import { ProgramWeeks } from './ProgramWeeks';
import { maxLiftsOf } from './setup/max-lifts';
import { ActivateSheet, MaxesSheet } from './setup/SetupSheets';
import { WithProgram } from './WithProgram';
import { MAX_KIND_NAMES, STATUS_NAMES } from './words';

const LOAD_SOURCES = [
  { value: 'file', label: 'The written loads' },
  { value: 'maxes', label: 'My maxes' },
] as const;

function ProgramPage({ stored }: { stored: StoredProgram }): ReactNode {
  const { program, sessions, sets, exercises, finishedIds } = stored;
  const { unit } = usePreferences();
  const gym = useDefaultGym();
  const [sheet, setSheet] = useState<'menu' | 'maxes' | 'activate' | null>(null);
  const close = (): void => setSheet(null);
  const lifts = maxLiftsOf(sets, program, exercises);
  const next = nextSession(sessions, finishedIds);
  const mainAction = next
    ? { label: 'Activate', onPress: () => setSheet('activate') }
    : { label: 'Run it again', onPress: () => runAgain(stored) };

  return (
    <Screen
      title={program.name}
      subtitle={dotted(
        STATUS_NAMES[program.status],
        counted(weeksOf(sessions).length, 'week'),
        counted(sessions.length, 'workout'),
      )}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label="Edit program"
            onPress={() => router.push(`/program/${program.id}/edit`)}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="Program options"
            onPress={() => setSheet('menu')}
          />
        </>
      }
      footer={program.status !== 'active' && <Button large kind="primary" {...mainAction} />}
    >
      {!!program.note && <Text tone="muted">{program.note}</Text>}
      {sets.some(hasLoadChoice) && (
        <Section title="Loads come from">
          <Segmented
            label="Loads come from"
            choices={LOAD_SOURCES}
            value={program.loadSource}
            onChange={(loadSource) =>
              attempt('The choice was not saved', () =>
                write((tx) => tx.patch('Program', program.id, { loadSource })),
              )
            }
          />
        </Section>
      )}
      {lifts.length > 0 && (
        <RowGroup>
          <ListRow
            title={MAX_KIND_NAMES[program.maxKind]}
            detail={maxesText(lifts, unit)}
            trailing={
              lifts.some(({ kg }) => kg === null) ? (
                <Badge label="Add max" tone="warning" />
              ) : undefined
            }
            onPress={() => setSheet('maxes')}
          />
        </RowGroup>
      )}
      <Section title="Weeks">
        <ProgramWeeks
          plan={stored}
          loads={{ program, exercises, gym }}
          firstShown={(next?.week ?? 1) - 1}
        />
      </Section>
      {sheet === 'menu' && (
        <ProgramMenu stored={stored} onSchedule={() => setSheet('activate')} onClose={close} />
      )}
      {sheet === 'maxes' && <MaxesSheet program={program} lifts={lifts} onClose={close} />}
      {sheet === 'activate' && <ActivateSheet outline={stored} lifts={lifts} onClose={close} />}
    </Screen>
  );
}

export function ProgramScreen(): ReactNode {
  return <WithProgram page={ProgramPage} />;
}
