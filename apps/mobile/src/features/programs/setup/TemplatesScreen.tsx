import { TEMPLATE_KEYS, TEMPLATES } from '@powerlog/shared/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListRow, RowGroup, Screen } from '@/components/ui';

export function TemplatesScreen(): ReactNode {
  return (
    <Screen title="Templates">
      <RowGroup>
        {TEMPLATE_KEYS.map((key) => (
          <ListRow
            key={key}
            title={TEMPLATES[key].name}
            detail={TEMPLATES[key].summary}
            onPress={() => router.push(`/program/template/${key}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
