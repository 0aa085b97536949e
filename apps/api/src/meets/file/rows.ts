import { createHash } from 'node:crypto';
import {
  SEXES,
  searchWords,
  type Meet,
  type MeetResult,
  type MeetStatus,
  type Sex,
} from '@powerlog/shared/meets';
import { parseTypedNumber } from '@powerlog/shared/units';
import { MAX_NAME_LENGTH } from '@powerlog/shared/vocabulary';
import { PLAIN_FIGURE, type CellReader } from './columns';
import { readDate, type DateOrder } from './dates';
import { BadRowError } from './errors';

const MAX_PUBLISHED_KG = 2500;

/** Published weights have two decimals at most, so "1,005" and "1.005" are a thousand and five. */
const THOUSANDS = /^([1-9])[.,' ](\d{3})(?!\d)/;

export function readMeet(cell: CellReader, status: MeetStatus, order: DateOrder | undefined): Meet {
  const meet = {
    name: requiredText(cell, 'MeetName'),
    federation: requiredText(cell, 'Federation'),
    date: readDate(requiredText(cell, 'Date'), order),
    country: text(cell, 'MeetCountry'),
    state: text(cell, 'MeetState'),
    town: text(cell, 'MeetTown'),
  };
  // The format has no meet id. An operator's own lets an upcoming meet move and stay saved.
  const ownId = status === 'upcoming' ? text(cell, 'Id') : '';
  const identity = ownId ? [meet.federation, ownId] : Object.values(meet);
  const digest = createHash('sha256')
    .update(identity.map((part) => searchWords(part).join(' ')).join('\n'))
    .digest('hex');
  return { id: digest.slice(0, 20), ...meet, status };
}

export function readResult(cell: CellReader): MeetResult {
  return {
    lifterName: requiredText(cell, 'Name'),
    sex: sex(cell),
    event: text(cell, 'Event').toUpperCase() || 'SBD',
    equipment: text(cell, 'Equipment'),
    division: text(cell, 'Division'),
    weightClass: figureText(cell, 'WeightClassKg'),
    bodyweight: positiveKg(cell, 'BodyweightKg'),
    squat1: signedKg(cell, 'Squat1Kg'),
    squat2: signedKg(cell, 'Squat2Kg'),
    squat3: signedKg(cell, 'Squat3Kg'),
    squatBest: signedKg(cell, 'Best3SquatKg'),
    bench1: signedKg(cell, 'Bench1Kg'),
    bench2: signedKg(cell, 'Bench2Kg'),
    bench3: signedKg(cell, 'Bench3Kg'),
    benchBest: signedKg(cell, 'Best3BenchKg'),
    deadlift1: signedKg(cell, 'Deadlift1Kg'),
    deadlift2: signedKg(cell, 'Deadlift2Kg'),
    deadlift3: signedKg(cell, 'Deadlift3Kg'),
    deadliftBest: signedKg(cell, 'Best3DeadliftKg'),
    total: positiveKg(cell, 'TotalKg'),
    place: figureText(cell, 'Place').toUpperCase(),
  };
}

function text(cell: CellReader, column: string): string {
  const value = cell(column);
  if (value.length > MAX_NAME_LENGTH) {
    throw new BadRowError(`${column} is longer than ${MAX_NAME_LENGTH} characters.`);
  }
  if (value.includes('\ufffd')) {
    throw new BadRowError(`${column} "${value}" has garbled letters. Save the file as UTF-8.`);
  }
  return value;
}

function requiredText(cell: CellReader, column: string): string {
  const value = text(cell, column);
  if (!value) throw new BadRowError(`${column} is empty.`);
  return value;
}

function sex(cell: CellReader): Sex {
  const value = requiredText(cell, 'Sex');
  const known = SEXES.find((name) => name.toLowerCase() === value.toLowerCase());
  if (!known) throw new BadRowError(`Sex "${value}" is none of ${SEXES.join(', ')}.`);
  return known;
}

/** Text that a spreadsheet may have taken for a number: "82,5" is 82.5, and "1.0" is 1. */
function figureText(cell: CellReader, column: string): string {
  return text(cell, column).replace(/^(\d+(?:[.,]\d+)?) ?(?:kg)?(?=\+?$)/i, (_, figure: string) =>
    String(parseTypedNumber(figure)),
  );
}

function signedKg(cell: CellReader, column: string): number | null {
  const value = cell(column);
  if (PLAIN_FIGURE.test(value)) return Number(value) || null;
  const figure = value.replace(/ ?kg$/i, '').replace(/^\((.+)\)$|^(.+)-$|^–(.+)$/, '-$1$2$3');
  const kg = parseTypedNumber(column === 'TotalKg' ? figure.replace(THOUSANDS, '$1$2') : figure);
  if (kg === null || Math.abs(kg) > MAX_PUBLISHED_KG) {
    throw new BadRowError(`${column} "${value}" is not a weight in kg.`);
  }
  return kg || null;
}

function positiveKg(cell: CellReader, column: string): number | null {
  const kg = signedKg(cell, column);
  if (kg !== null && kg < 0) throw new BadRowError(`${column} "${cell(column)}" is negative.`);
  return kg;
}
