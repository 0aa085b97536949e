import { useEffect, useEffectEvent, useState } from 'react';
import type { ZodMiniType } from 'zod/mini';

type SavedField = {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
};

/**
 * A text field that saves itself when it, or its screen, is left. Not on each key, since the way
 * to a refused "1e30" leads through a valid "1". Refused text stays in the field, unsaved.
 */
export function useSavedField<Value extends string | number>(
  stored: Value,
  rule: ZodMiniType<Value, string>,
  save: (value: Value) => void,
): SavedField {
  const [draft, setDraft] = useState<{ text: string; over: Value } | null>(null);
  if (draft && draft.over !== stored) setDraft(null);
  const checked = draft && rule.safeParse(draft.text);

  const onBlur = (): void => {
    if (!checked?.success) return;
    if (checked.data === stored) setDraft(null);
    else save(checked.data);
  };
  const onLeaveScreen = useEffectEvent(onBlur);
  useEffect(() => () => onLeaveScreen(), []);

  return {
    value: draft?.text ?? String(stored),
    error: checked?.error?.issues[0]?.message,
    onChangeText: (text) => setDraft({ text, over: stored }),
    onBlur,
  };
}
