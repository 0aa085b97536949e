import { describeGym } from '@powerlog/shared/plates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MenuSheet } from '@/components/ui';
import { type Gym, useGyms } from './queries';

type GymPickerProps = { selectedId?: string | null; onPick(gym: Gym): void; onClose(): void };

/** Closes itself when a gym is picked. */
export function GymPicker({ selectedId, onPick, onClose }: GymPickerProps): ReactNode {
  const { data: gyms = [] } = useGyms();
  return (
    <MenuSheet
      title="Gym"
      onClose={onClose}
      items={[
        ...gyms.map((gym) => ({
          title: gym.name,
          detail: describeGym(gym),
          selected: gym.id === selectedId,
          onPress: () => onPick(gym),
        })),
        { title: 'Edit gyms', icon: 'options-outline', onPress: () => router.push('/gyms') },
      ]}
    />
  );
}
