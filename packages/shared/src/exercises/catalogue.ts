import type { BarKind, Category } from '../vocabulary';

type BuiltInExercise = {
  id: string;
  name: string;
  category: Category;
  isMain: boolean;
  barKind: BarKind | null;
  maxExerciseId: string | null;
  aliases: string[];
};

type Traits = Omit<BuiltInExercise, 'id' | 'name' | 'aliases'>;
type Entry = [name: string, ...aliases: string[]];

/** The lift whose max a category's variations borrow. */
export const COMPETITION_LIFT_IDS = {
  squat: 'squat',
  bench: 'bench-press',
  deadlift: 'deadlift',
} as const;

function group(traits: Traits, entries: Entry[]): BuiltInExercise[] {
  return entries.map(([name, ...aliases]) => ({
    id: name.toLowerCase().replace(/ /g, '-'),
    name,
    ...traits,
    aliases,
  }));
}

function main(category: Category): Traits {
  return { category, isMain: true, barKind: 'power', maxExerciseId: null };
}

function variationOf(category: keyof typeof COMPETITION_LIFT_IDS, barKind: BarKind): Traits {
  return { category, isMain: false, barKind, maxExerciseId: COMPETITION_LIFT_IDS[category] };
}

function accessory(barKind: BarKind | null): Traits {
  return { category: 'accessory', isMain: false, barKind, maxExerciseId: null };
}

/**
 * An id comes from the name here and is stored in every log, so these names never change.
 * Aliases hold other names only: plurals, word order and translations are matched by rule.
 */
export const BUILT_IN_EXERCISES: readonly BuiltInExercise[] = [
  ...group(main('squat'), [['Squat', 'back squat', 'sq']]),
  ...group(main('bench'), [['Bench press', 'flat bench', 'bp', 'жим']]),
  ...group(main('deadlift'), [['Deadlift', 'dl', 'тяга']]),
  ...group(main('accessory'), [
    [
      'Overhead press',
      'ohp',
      'press',
      'military press',
      'strict press',
      'standing press',
      'standing overhead press',
      'barbell shoulder press',
    ],
  ]),
  ...group(variationOf('squat', 'power'), [
    ['Paused squat', 'paused back squat'],
    ['Front squat'],
    ['High-bar squat', 'high-bar back squat', 'olympic squat'],
    ['Low-bar squat', 'low-bar back squat'],
    ['Box squat'],
    ['Pin squat'],
    ['Tempo squat'],
    ['Zercher squat'],
  ]),
  ...group(variationOf('squat', 'safetySquat'), [['Safety bar squat', 'ssb', 'ssb squat']]),
  ...group(variationOf('bench', 'power'), [
    ['Close-grip bench press', 'cgbp'],
    ['Paused bench press', 'long pause bench'],
    ['Incline bench press', 'incline press'],
    ['Touch-and-go bench press', 'tng bench'],
    ['Wide-grip bench press'],
    ['Decline bench press', 'decline press'],
    ['Spoto press', 'spoto bench'],
    ['Larsen press', 'larsen bench', 'larsen press feet up'],
    ['Feet-up bench press'],
    ['Pin press', 'pin bench'],
    ['Board press', 'board bench'],
    ['Floor press'],
    ['Tempo bench press'],
    ['Slingshot bench press'],
  ]),
  ...group(variationOf('deadlift', 'power'), [
    ['Sumo deadlift', 'sumo'],
    ['Conventional deadlift'],
    ['Romanian deadlift', 'rdl', 'romanians'],
    ['Paused deadlift'],
    ['Deficit deadlift', 'deficit pull'],
    ['Stiff-leg deadlift', 'sldl', 'straight-leg deadlift'],
    ['Block pull', 'deadlift from boxes', 'deadlift from blocks', 'block deadlift'],
    ['Rack pull'],
    ['Deadlift to knees', 'deadlift up to knees', 'halting deadlift'],
    ['Snatch-grip deadlift', 'sgdl'],
  ]),
  ...group(variationOf('deadlift', 'trap'), [['Trap bar deadlift', 'hex bar deadlift']]),
  ...group(accessory('power'), [
    ['Barbell row', 'row', 'bent-over row'],
    ['Pendlay row'],
    ['Good morning', 'standing good morning'],
    ['Seated good morning'],
    ['Hip thrust'],
    ['Push press'],
    ['Behind-the-neck press', 'btn press', 'behind-the-neck overhead press'],
    ['Shrug'],
    ['Power clean'],
    ['Barbell curl', 'barbell biceps curl', 'standing barbell curl'],
  ]),
  ...group(accessory('ez'), [
    ['EZ-bar curl', 'ez curl'],
    ['Skull crusher', 'lying triceps extension', 'french press'],
  ]),
  ...group(accessory(null), [
    ['Leg press', 'leg press machine'],
    ['Hack squat'],
    ['Belt squat'],
    ['Goblet squat'],
    ['Bulgarian split squat', 'bss', 'rear foot elevated split squat'],
    ['Lunge', 'dumbbell lunge'],
    ['Leg extension', 'quad extension', 'seated leg extension'],
    ['Leg curl', 'hamstring curl', 'lying leg curl'],
    ['Glute-ham raise', 'ghr'],
    ['Back extension', 'hyperextension'],
    ['Reverse hyperextension', 'reverse hyper'],
    ['Calf raise', 'standing calf raise'],
    ['Dumbbell bench press', 'dumbbell chest press', 'flat dumbbell bench', 'flat dumbbell press'],
    ['Incline dumbbell press', 'incline dumbbell bench'],
    [
      'Dumbbell overhead press',
      'dumbbell shoulder press',
      'seated dumbbell press',
      'seated dumbbell overhead press',
      'standing dumbbell overhead press',
    ],
    ['Machine chest press'],
    ['Dumbbell fly', 'fly', 'chest fly'],
    ['Cable fly', 'cable crossover'],
    ['Pec deck', 'pec deck fly', 'machine chest fly'],
    ['Dip', 'chest dip', 'triceps dip', 'weighted dip'],
    ['Push-up'],
    ['Pull-up', 'weighted pull-up'],
    ['Chin-up', 'weighted chin-up'],
    ['Lat pulldown', 'pulldown'],
    ['Dumbbell row', 'one-arm dumbbell row'],
    ['Seated cable row', 'cable row', 'seated row'],
    ['Chest-supported row'],
    ['Pullover', 'dumbbell pullover'],
    ['Face pull'],
    ['Lateral raise', 'side raise', 'dumbbell lateral raise', 'standing dumbbell lateral raise'],
    ['Reverse fly', 'rear delt fly'],
    ['Biceps curl', 'curl', 'dumbbell curl', 'dumbbell biceps curl'],
    ['Hammer curl'],
    [
      'Triceps pushdown',
      'pushdown',
      'cable triceps pushdown',
      'rope triceps pushdown',
      'rope pushdown',
      'triceps pulldown',
    ],
    ['Triceps extension', 'cable triceps extension'],
    ['Overhead triceps extension', 'overhead cable triceps extension'],
    ['Hanging leg raise', 'hanging leg lift'],
    ['Ab wheel', 'ab rollout', 'ab wheel rollout'],
    ['Cable crunch'],
    ['Plank', 'plank hold'],
    ['Abs', 'ab work'],
  ]),
];
