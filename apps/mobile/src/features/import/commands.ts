import { readSheets, type ReadOptions } from '@powerlog/shared/import';
import { maxesOnOffer, settleNames, type Review } from '@powerlog/shared/import-review';
import { attempt, confirm } from '@/components/ui';
import { readExercises } from '@/features/exercises';
import { preferences } from '@/features/preferences';
import { saveDraft, type SaveOptions } from '@/features/programs';
import { newId } from '@/platform/ids';
import { closeReview, openReview, type Pending } from './pending';

export type Destination = SaveOptions['into'];

/** New exercises, learned names and the program are stored together or not at all. */
export function saveImport(review: Review, into?: Destination): Promise<string> {
  return closeReview(async (tx) => {
    const exercises = await readExercises(tx.orm);
    const { draft, rows } = settleNames(review, exercises, newId);
    await tx.put('Exercise', rows);
    const { kind, lifts } = maxesOnOffer(review, exercises);
    return saveDraft(tx, draft, {
      source: 'import',
      unit: preferences().unit,
      loadSource: review.loadSource,
      into,
      // The file's percents are of this kind of max, whoever's figures are used.
      maxKind: kind,
      ...(review.takesMaxes && {
        maxes: Object.fromEntries(lifts.map(({ id, kg }) => [id, kg])),
      }),
    });
  });
}

/** Reads the kept grids another way, offline. Gives whether the preview now shows that reading. */
export function readAgain({ source, review }: Pending, changes: ReadOptions): Promise<boolean> {
  let isDone = false;
  return attempt('The preview stays as it was', async () => {
    const options = { ...review.options, ...changes };
    const needed =
      options.sheets ?? review.programs[options.program ?? 0]?.sheets ?? review.sheetsRead;
    const missing = needed.find((name) => source.sheetsLeftOut.includes(name));
    if (missing !== undefined)
      throw new Error(`The sheet “${missing}” is too large to read again on this device.`);

    const reading = readSheets(source.sheets, options);
    if (reading.state === 'failed') throw new Error(reading.error);
    isDone =
      !review.isCorrected ||
      (await confirm({
        title: 'Read the file again?',
        message:
          'Your corrections in the grid will be lost. The exercises you chose for its names stay.',
        action: 'Read again',
        destructive: true,
      }));
    if (isDone) await openReview(source, reading.result, options, review);
  }).then((succeeded) => succeeded && isDone);
}
