import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY_MS } from '@powerlog/shared/calendar';
import { repeatableRandom } from '@powerlog/shared/samples';

type SampleOptions = {
  /** Results lie in the weeks before this day, and upcoming meets in the weeks after. */
  today: Date;
  completedMeets?: number;
  entriesPerMeet?: number;
  upcomingMeets?: number;
  seed?: number;
};

type Random = () => number;

const MEET_COLUMNS = 'Federation,Date,MeetCountry,MeetState,MeetTown,MeetName';
const RESULT_COLUMNS = [
  'Name,Sex,Event,Equipment,Division,BodyweightKg,WeightClassKg',
  ...['Squat', 'Bench', 'Deadlift'].map(
    (lift) => `${lift}1Kg,${lift}2Kg,${lift}3Kg,Best3${lift}Kg`,
  ),
  `TotalKg,Place,${MEET_COLUMNS}`,
].join();

const TITLES = ['Classic', 'Open', 'Regional Championships', 'Cup', 'Nationals'];
const FEDERATIONS = ['SAMPLE-A', 'SAMPLE-B', 'SAMPLE-C'];
const DIVISIONS = ['Open', 'Open', 'Juniors', 'Masters 1'];
const CLASSES = { F: ['63', '76', '84+'], M: ['83', '93', '120+'] };
const YEARS_OF_RESULTS = 30;

/** Writes made-up meets as the two files that `powerlog meets load` takes, and gives their paths. */
export async function writeSampleMeets(
  folder: string,
  options: SampleOptions,
): Promise<{ results: string; upcoming: string }> {
  const results = join(folder, 'sample-results.csv');
  const upcoming = join(folder, 'sample-upcoming.csv');
  await pipeline(resultLines(options), createWriteStream(results));
  await pipeline(upcomingLines(options), createWriteStream(upcoming));
  return { results, upcoming };
}

function* upcomingLines({ today, upcomingMeets = 6 }: SampleOptions): Generator<string> {
  yield `${MEET_COLUMNS}\n`;
  for (let number = 1; number <= upcomingMeets; number++) {
    yield `${meetCells(`Sample upcoming`, number, today.getTime() + number * 16 * DAY_MS)}\n`;
  }
}

function* resultLines(options: SampleOptions): Generator<string> {
  const { today, completedMeets = 6, entriesPerMeet = 60, seed = 1 } = options;
  const random = repeatableRandom(seed);
  const daysApart = Math.min(23, (YEARS_OF_RESULTS * 365) / completedMeets);
  yield `${RESULT_COLUMNS}\n`;
  for (let number = 1; number <= completedMeets; number++) {
    const meet = meetCells('Sample', number, today.getTime() - number * daysApart * DAY_MS);
    const lifters = Array.from({ length: entriesPerMeet }, (_, index) => lifter(index + 1, random));
    const placed = new Map<string, number>();
    for (const { cells, category, total } of lifters.sort((a, b) => b.total - a.total)) {
      placed.set(category, (placed.get(category) ?? 0) + 1);
      yield `${cells},${total || ''},${total ? placed.get(category) : 'DQ'},${meet}\n`;
    }
  }
}

function meetCells(label: string, number: number, time: number): string {
  const date = new Date(time).toISOString().slice(0, 10);
  const name = `${label} ${TITLES[number % TITLES.length]} ${number}`;
  return `${FEDERATIONS[number % FEDERATIONS.length]},${date},Sample country,,Sample town ${(number % 40) + 1},${name}`;
}

function lifter(
  number: number,
  random: Random,
): { cells: string; category: string; total: number } {
  const sex = random() < 0.4 ? 'F' : 'M';
  const division = pick(DIVISIONS, random);
  const equipment = random() < 0.9 ? 'Raw' : 'Single-ply';
  const weightClass = pick(CLASSES[sex], random);
  const limit = parseFloat(weightClass);
  const bodyweight = weightClass.endsWith('+') ? limit + 1 + random() * 25 : limit - random() * 7;
  const strength = bodyweight ** (2 / 3) * (sex === 'F' ? 6.5 : 9) * (1 + random() * 0.5);
  const lifts = [1, 0.62, 1.14].map((share) => attempts(strength * share, random));
  const bests = lifts.map((weights) => Math.max(0, ...weights));
  const liftCells = lifts.map((weights, index) => `${weights.join()},${bests[index] || ''}`);
  return {
    cells: `Sample lifter ${number},${sex},SBD,${equipment},${division},${bodyweight.toFixed(1)},${weightClass},${liftCells.join()}`,
    category: [sex, equipment, division, weightClass].join(),
    total: bests.includes(0) ? 0 : bests.reduce((sum, best) => sum + best),
  };
}

/** A miss is taken again, and each attempt is likelier to fail than the last. */
function attempts(max: number, random: Random): number[] {
  let next = max * 0.91;
  return [0.1, 0.2, 0.45].map((missChance) => {
    const weight = Math.round(next / 2.5) * 2.5;
    if (random() < missChance) return -weight;
    next = weight + Math.max(2.5, max * 0.045);
    return weight;
  });
}

function pick(choices: string[], random: Random): string {
  return choices[Math.floor(random() * choices.length)] ?? '';
}
