import { roundTo } from '../../units';
import type { ProgramDraft } from '../draft';
import type { Maxes } from '../setup';
import { candito } from './candito';
import { fiveThreeOne } from './five-three-one';
import { rippler } from './rippler';
import { sheiko29 } from './sheiko';

export const TEMPLATES = {
  '531': fiveThreeOne,
  gzcl: rippler,
  'sheiko-29': sheiko29,
  'candito-6-week': candito,
};

export type TemplateKey = keyof typeof TEMPLATES;
export const TEMPLATE_KEYS = Object.keys(TEMPLATES) as TemplateKey[];

/** The first cycle of a template, in the same shape as an import. */
export function templateDraft(key: TemplateKey): ProgramDraft {
  return { name: TEMPLATES[key].name, weeks: TEMPLATES[key].weeks() };
}

/** What a template's percentages refer to. Only 1RMs given to a training-max template are reduced. */
export function templateMaxes(key: TemplateKey, entered: Maxes): Maxes {
  const share = TEMPLATES[key].shareOfOneRepMax;
  if (share === 1 || entered.maxKind === 'trainingMax') return entered;
  const reduced = Object.entries(entered.trainingMaxes).map(([id, kg]) => [
    id,
    roundTo(kg * share, 12),
  ]);
  return { trainingMaxes: Object.fromEntries(reduced), maxKind: 'trainingMax' };
}
