import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { size, space } from '@/theme';
import { openSheet } from '../commands/sets';
import { useLog, useLogged } from '../log/state';

export function WorkoutNote(): ReactNode {
  const log = useLog();
  const note = useLogged((state) => state.session.note);
  if (!note) return null;
  return (
    <Touchable
      feedback="fill"
      accessibilityHint="Edits the note"
      onPress={() => openSheet(log, { kind: 'details' })}
      style={styles.note}
    >
      <Icon name="create-outline" size={16} />
      <Text variant="label" tone="muted" numberOfLines={4} style={styles.words}>
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
