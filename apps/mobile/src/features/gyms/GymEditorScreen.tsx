import {
  everydayBar,
  gymFields,
  heaviestLoad,
  platesInStock,
  plateText,
  smallestStep,
} from '@powerlog/shared/plates';
import { formatNumber } from '@powerlog/shared/units';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FailedState,
  goBack,
  Inline,
  ListRow,
  NumberField,
  RowGroup,
  Screen,
  Stat,
  TextField,
} from '@/components/ui';
import { space } from '@/theme';
import { BarList } from './BarList';
import { deleteGym, editGym, makeDefault } from './commands';
import { PlateList } from './PlateList';
import { type Gym, useDefaultGym, useGyms } from './queries';
import { UnitSwitch } from './UnitSwitch';
import { useSavedField } from './use-saved-field';

export function GymEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: gyms, error, isFetching, refetch } = useGyms();
  const gym = gyms?.find((each) => each.id === id);
  if (gyms && gym) {
    const otherNames = gyms.filter((other) => other !== gym).map(({ name }) => name);
    return <GymEditor key={id} gym={gym} otherNames={otherNames} />;
  }
  return (
    <Screen title="Gym" width="form">
      {error && (
        <FailedState
          title="The gym could not be read"
          error={error}
          onRetry={() => void refetch()}
        />
      )}
      {gyms && !isFetching && (
        <EmptyState icon="barbell-outline" title="This gym is gone" message="It has been deleted.">
          <Button label="Gym profiles" onPress={() => router.dismissTo('/gyms')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function GymEditor({ gym, otherNames }: { gym: Gym; otherNames: string[] }): ReactNode {
  const isDefault = useDefaultGym()?.id === gym.id;
  const remove = async (): Promise<void> => {
    if (await deleteGym(gym)) goBack();
  };
  return (
    <Screen
      title={gym.name}
      subtitle="Saved as you go"
      width="form"
      actions={<Button kind="quiet" label="Done" onPress={goBack} />}
      footer={<Range gym={gym} />}
    >
      <Basics gym={gym} otherNames={otherNames} />
      <PlateList gym={gym} />
      <BarList gym={gym} />
      <RowGroup>
        {isDefault ? (
          <ListRow
            icon="star"
            tone="accent"
            title="Default gym"
            detail="Programs and new workouts use its plates"
          />
        ) : (
          <ListRow
            icon="star-outline"
            title="Make default"
            trailing={null}
            onPress={() => void makeDefault(gym)}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete gym"
          trailing={null}
          onPress={() => void remove()}
        />
      </RowGroup>
    </Screen>
  );
}

function Basics({ gym, otherNames }: { gym: Gym; otherNames: string[] }): ReactNode {
  const name = useSavedField(
    gym.name,
    gymFields.name('gym', otherNames),
    (typed) => void editGym(gym.id, (stored) => ({ ...stored, name: typed })),
  );
  const collar = useSavedField(
    gym.collarWeight,
    gymFields.collarWeight(gym.unit),
    (collarWeight) => void editGym(gym.id, (stored) => ({ ...stored, collarWeight })),
  );
  return (
    <Column>
      <TextField label="Name" autoCapitalize="words" {...name} />
      <Inline gap="md" style={styles.pair}>
        <UnitSwitch gym={gym} />
        <NumberField
          label="One collar"
          hint="0 for light clips"
          suffix={gym.unit}
          style={styles.half}
          {...collar}
        />
      </Inline>
    </Column>
  );
}

/** What the inventory can do, in sight while it is being counted. */
function Range({ gym }: { gym: Gym }): ReactNode {
  const bar = everydayBar(gym);
  const hasPlates = platesInStock(gym).length > 0;
  return (
    <Card aria-live="polite" style={styles.range}>
      <Stat
        label="Smallest jump"
        value={hasPlates ? plateText(smallestStep(gym)) : 'No plates'}
        unit={hasPlates ? gym.unit : undefined}
      />
      <Stat
        label="Heaviest load"
        value={bar ? formatNumber(heaviestLoad(gym, bar)) : 'No bar'}
        unit={bar ? gym.unit : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
  range: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: space.sm },
});
