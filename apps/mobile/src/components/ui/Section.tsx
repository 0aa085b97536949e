import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Inline } from './layout';
import { Text } from './Text';

type SectionProps = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Inline>
        <Text role="heading" aria-level={2} variant="overline" tone="muted" style={styles.title}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
