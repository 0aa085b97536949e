export { solveLoading } from './plates';
export { templateDraft, type DraftSet, type ProgramDraft } from './programs';
export { e1rm } from './strength';
