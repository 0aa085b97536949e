export type { DraftSet, ProgramDraft } from './programs';
