import type { Plate } from '@powerlog/shared/entities';
import { changeGymUnit, plateText, type UnitChange } from '@powerlog/shared/plates';
import { otherUnit } from '@powerlog/shared/units';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type MenuItem, MenuSheet, Segmented } from '@/components/ui';
import { UNIT_CHOICES } from './choices';
import { editGym, editGymWithUndo } from './commands';
import type { Gym } from './queries';

/** A gym's plates are face values, so a change of unit asks what becomes of them. */
export function UnitSwitch({ gym }: { gym: Gym }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const unit = otherUnit(gym.unit);
  const [example] = gym.plates;

  const option = (how: UnitChange, title: string, plate: Plate): MenuItem => {
    const edit = (stored: Gym): Gym => changeGymUnit(stored, how);
    const [after = plate] = edit({ ...gym, plates: [plate] }).plates;
    return {
      title,
      detail: `${plateText(plate.weight)} ${gym.unit} plates become ${plateText(after.weight)} ${unit} plates`,
      onPress: () => void editGymWithUndo(gym.id, `${gym.name} is now in ${unit}`, edit, () => gym),
    };
  };
  const choose = (chosen: Gym['unit']): void => {
    if (chosen === gym.unit) return;
    if (example) setIsAsking(true);
    else
      void editGym(gym.id, (stored) =>
        stored.unit === chosen ? stored : changeGymUnit(stored, 'swap'),
      );
  };

  return (
    <Field label="Plates are in" style={styles.field}>
      <Segmented
        label="Unit of the plates"
        choices={UNIT_CHOICES}
        value={gym.unit}
        onChange={choose}
      />
      {isAsking && example && (
        <MenuSheet
          title={`Change the plates to ${unit}?`}
          subtitle="To only read weights in the other unit, change Units in Settings."
          onClose={() => setIsAsking(false)}
          items={[
            {
              ...option('swap', `Swap for the nearest ${unit} plates`, example),
              icon: 'swap-horizontal',
            },
            {
              ...option('relabel', `Keep the figures, as ${unit}`, example),
              icon: 'pricetag-outline',
            },
          ]}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
