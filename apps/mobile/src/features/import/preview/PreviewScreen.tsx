import type { DraftPlace, ProgramDraft } from '@powerlog/shared/programs';
import { Redirect } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { attempt, Button, Inline, Screen } from '@/components/ui';
import { ProgramEditor, usePrograms } from '@/features/programs';
import { readAgain, saveImport, type Destination } from '../commands';
import { DiscardButton } from '../DiscardButton';
import { GridScreen } from '../grid/GridScreen';
import { changeReview, currentReview, titleOf, usePending, type Pending } from '../pending';
import { DestinationSheet } from './DestinationSheet';
import { GuessesSheet, UnreadSheet } from './FindingSheets';
import { NamesSheet } from './NamesSheet';
import { PartsSheet } from './PartsSheet';
import { Summary, type Panel } from './Summary';

function correct(draft: ProgramDraft): void {
  changeReview((review) => ({ ...review, draft, isCorrected: true }));
}

export function PreviewScreen(): ReactNode {
  const pending = usePending();
  const [saving, setSaving] = useState<{ programId?: string } | null>(null);

  async function save(into?: Destination): Promise<void> {
    const review = currentReview();
    if (!review) return;
    setSaving({});
    const isSaved = await attempt('The program was not saved', async () =>
      setSaving({ programId: await saveImport(review, into) }),
    );
    if (!isSaved) setSaving(null);
  }

  if (saving?.programId) return <Redirect href={`/program/${saving.programId}`} />;
  if (pending) return <Preview pending={pending} isSaving={!!saving} onSave={save} />;
  return pending === null && !saving ? <Redirect href="/import" /> : <Screen title="Preview" />;
}

type PreviewProps = { pending: Pending; isSaving: boolean; onSave(into?: Destination): void };

function Preview({ pending, isSaving, onSave }: PreviewProps): ReactNode {
  const { source, review } = pending;
  const programs = usePrograms();
  const [panel, setPanel] = useState<Panel | 'destination' | null>(null);
  const [focus, setFocus] = useState<DraftPlace | null>(null);
  // The summary counts the whole program, which a keystroke in the grid should not wait for.
  const summarised = useDeferredValue(pending);
  const close = (): void => setPanel(null);

  if (panel === 'grid') {
    return (
      <GridScreen
        source={source}
        options={review.options}
        review={review}
        onClose={close}
        onUse={async (options) => (await readAgain(pending, options)) && close()}
      />
    );
  }

  return (
    <Screen
      title="Preview"
      subtitle={titleOf(source)}
      scrolls={false}
      actions={<DiscardButton source={pending.source} />}
      footer={
        <Inline>
          {!!programs?.length && (
            <Button
              large
              label="Add to…"
              spokenLabel="Add to a program"
              disabled={isSaving}
              onPress={() => setPanel('destination')}
            />
          )}
          <Button
            kind="primary"
            large
            label="Save"
            busy={isSaving}
            onPress={onSave}
            style={styles.save}
          />
        </Inline>
      }
    >
      <ProgramEditor
        draft={review.draft}
        onChange={correct}
        focus={focus}
        header={<Summary pending={summarised} onOpen={setPanel} />}
      />
      {panel === 'guesses' && (
        <GuessesSheet draft={review.draft} onJump={setFocus} onClose={close} />
      )}
      {panel === 'unread' && (
        <UnreadSheet lines={review.unread} onShowGrid={() => setPanel('grid')} onClose={close} />
      )}
      {panel === 'names' && <NamesSheet review={review} onClose={close} />}
      {panel === 'parts' && <PartsSheet pending={pending} onClose={close} />}
      {panel === 'destination' && programs && (
        <DestinationSheet
          programs={programs}
          weeks={review.draft.weeks.length}
          onSave={onSave}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
