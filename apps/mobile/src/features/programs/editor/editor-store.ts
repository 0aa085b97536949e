import {
  cellText,
  confirmAt,
  editRow,
  readCell,
  rowAt,
  twinsOf,
  type Column,
  type DraftPlace,
  type ProgramDraft,
} from '@powerlog/shared/programs';
import type { Unit } from '@powerlog/shared/units';
import { createStore, type StoreApi } from 'zustand';

export type Edit = {
  /** What happened, for the bar that offers to undo it. */
  summary: string;
  apply(draft: ProgramDraft, place: DraftPlace): ProgramDraft;
  /** Offers the edit for the same place in other weeks, wherever this holds before it. */
  suits?(draft: ProgramDraft, twin: DraftPlace): boolean;
};

export type Panel =
  | 'menu'
  | 'details'
  | 'reorder'
  | 'blockMenu'
  | 'blockDetails'
  | 'reorderBlocks'
  | 'addExercise'
  | 'changeExercise'
  | 'chooseMax';

type Source = { draft: ProgramDraft; unit: Unit; onChange(draft: ProgramDraft): void };

export type EditorState = {
  week: number;
  /** The place that was jumped to, or the row that is being typed in. */
  selection: { place: DraftPlace; column?: Column } | null;
  /** Why the text in the selected cell is refused. */
  fault: string | null;
  panel: { kind: Panel; place: DraftPlace } | null;
  last: { edit: Edit; before: ProgramDraft; twins: DraftPlace[] } | null;
};

export type Editor = ReturnType<typeof actionsOf> & { store: StoreApi<EditorState> };

const IDLE = { selection: null, fault: null, panel: null };

export const everywhere = (): boolean => true;

/** The draft belongs to the editor's owner; this holds where the lifter is in it. */
export function createEditor(source: Source): Editor {
  const store = createStore<EditorState>(() => ({ ...IDLE, week: 0, last: null }));
  return { store, ...actionsOf(store, source) };
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- it defines `Editor`
function actionsOf({ getState, setState }: StoreApi<EditorState>, initial: Source) {
  let source = initial;
  let isOwnChange = false;
  /** Each keystroke edits the draft as it was when the cell was opened: "1" then "12" sets. */
  let beforeTyping = source.draft;

  function emit(draft: ProgramDraft): void {
    isOwnChange = true;
    source.onChange(draft);
  }

  function record(before: ProgramDraft, place: DraftPlace, edit: Edit): void {
    const twins = twinsOf(before, place).filter((twin) => edit.suits?.(before, twin));
    setState({ last: { edit, before, twins }, fault: null });
    emit(edit.apply(before, place));
  }

  return {
    /** A change from outside makes Undo and the open cell out of date. */
    receive(next: Source): void {
      if (next.draft !== source.draft) {
        if (!isOwnChange) setState({ ...IDLE, last: null });
        isOwnChange = false;
      }
      source = next;
    },

    showWeek: (week: number) => setState({ ...IDLE, week }),
    jumpTo: (place: DraftPlace) => setState({ ...IDLE, week: place.week, selection: { place } }),
    open: (kind: Panel, place: DraftPlace) => setState({ ...IDLE, panel: { kind, place } }),
    close: () => setState(IDLE),

    change(place: DraftPlace, edit: Edit): void {
      setState(IDLE);
      record(source.draft, place, edit);
    },

    select(place: DraftPlace, column: Column): void {
      beforeTyping = source.draft;
      setState({ ...IDLE, selection: { place, column } });
    },

    type(text: string): void {
      const { place, column } = getState().selection ?? {};
      if (!place || !column) return;
      const typed = readCell(text, column, source.unit);
      if ('fault' in typed) {
        setState({ fault: typed.fault, last: null });
        if (source.draft !== beforeTyping) emit(beforeTyping);
        return;
      }
      const textAt = (at: DraftPlace): string | undefined => {
        const row = rowAt(beforeTyping, at);
        return row && cellText(row, column, source.unit);
      };
      record(beforeTyping, place, {
        summary: `Changed in week ${place.week + 1}`,
        apply: (draft, at) => confirmAt(editRow(draft, at, typed.apply), at),
        // Weeks that read otherwise are a progression, not the same mistake.
        suits: (_, twin) => textAt(twin) === textAt(place),
      });
    },

    applyToTwins(): void {
      const { last } = getState();
      if (!last) return;
      const edit = { ...last.edit, summary: `Changed in ${last.twins.length + 1} weeks` };
      setState({ ...IDLE, last: { edit, before: source.draft, twins: [] } });
      emit(last.twins.reduce((draft, twin) => edit.apply(draft, twin), source.draft));
    },

    undo(): void {
      const { last } = getState();
      setState({ ...IDLE, last: null });
      if (last) emit(last.before);
    },
  };
}
