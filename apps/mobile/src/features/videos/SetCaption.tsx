import { describeFigures, type SetFigures } from '@powerlog/shared/videos';
import type { ReactNode } from 'react';
import { Column, Text } from '@/components/ui';
import { usePreferences } from '@/features/preferences';

export function SetCaption({ set }: { set: SetFigures & { exercise: string } }): ReactNode {
  const figures = describeFigures(set, usePreferences().unit);
  return (
    <Column gap="none" grow aria-live="polite">
      <Text
        role="heading"
        aria-level={1}
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {set.exercise}
      </Text>
      {!!figures && (
        <Text variant="figure" maxFontSizeMultiplier={1.4}>
          {figures}
        </Text>
      )}
    </Column>
  );
}
