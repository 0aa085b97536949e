import {
  addExercise,
  confirmAt,
  editExercise,
  type DraftPlace,
  type ProgramDraft,
} from '@powerlog/shared/programs';
import { createElement, type ComponentType, type ReactNode } from 'react';
import { ExercisePicker } from '@/features/exercises';
import { BlockDetails, PlaceDetails } from './Details';
import { useEditor, useEditorState } from './editor-context';
import { everywhere, type Editor, type Panel } from './editor-store';
import { BlockMenu, PlaceMenu } from './Menus';
import { ReorderBlocks, ReorderPlaces } from './Reorder';

export type PanelProps = { draft: ProgramDraft; place: DraftPlace; editor: Editor };

function AddExercise({ place, editor }: PanelProps): ReactNode {
  return (
    <ExercisePicker
      title="Add exercise"
      onClose={editor.close}
      onPick={(exercise) =>
        editor.change(place, {
          summary: `${exercise.name} added`,
          apply: (draft, at) => addExercise(draft, at, exercise),
          suits: everywhere,
        })
      }
    />
  );
}

function ChangeExercise({ place, editor }: PanelProps): ReactNode {
  return (
    <ExercisePicker
      title="Change exercise"
      onClose={editor.close}
      onPick={({ id, name }) =>
        editor.change(place, {
          summary: `Changed to ${name}`,
          apply: (draft, at) =>
            editExercise(confirmAt(draft, at), at, (was) => ({
              ...was,
              name,
              exerciseId: id,
              maxExerciseId: undefined,
            })),
          suits: everywhere,
        })
      }
    />
  );
}

function ChooseMax({ place, editor }: PanelProps): ReactNode {
  return (
    <ExercisePicker
      title="Take percentages of"
      onClose={editor.close}
      onPick={({ id, name }) =>
        editor.change(place, {
          summary: `Now % of ${name}`,
          apply: (draft, at) => editExercise(draft, at, (was) => ({ ...was, maxExerciseId: id })),
          suits: everywhere,
        })
      }
    />
  );
}

function componentOf(kind: Panel): ComponentType<PanelProps> {
  return {
    menu: PlaceMenu,
    details: PlaceDetails,
    reorder: ReorderPlaces,
    blockMenu: BlockMenu,
    blockDetails: BlockDetails,
    reorderBlocks: ReorderBlocks,
    addExercise: AddExercise,
    changeExercise: ChangeExercise,
    chooseMax: ChooseMax,
  }[kind];
}

/** The one sheet that is open over the grid, if any. */
export function Panels({ draft }: { draft: ProgramDraft }): ReactNode {
  const { editor } = useEditor();
  const panel = useEditorState((state) => state.panel);
  return panel && createElement(componentOf(panel.kind), { draft, place: panel.place, editor });
}
