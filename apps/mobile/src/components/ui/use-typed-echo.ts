import { useLayoutEffect, useState } from 'react';
import type { TextInputProps } from 'react-native';

type Typing = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * Shows typed text for the one commit in which its owner's answer may be late, as it is in a sheet
 * on a phone. The native input would be set back to the old text, losing the caret and fast keys.
 */
export function useTypedEcho({ value, onChangeText }: Typing): Typing {
  const [echo, setEcho] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second commit is the point
  useLayoutEffect(() => setEcho(null), [echo]);
  return {
    value: value === undefined ? value : (echo ?? value),
    onChangeText(typed) {
      setEcho(typed);
      onChangeText?.(typed);
    },
  };
}
