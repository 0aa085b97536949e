import { chunksOf } from '@powerlog/shared/lists';
import { effortFromRir, effortFromRpe, NO_EFFORT } from '@powerlog/shared/strength';
import { RPE_MEANINGS, type Key as KeyName, type LoggedSet } from '@powerlog/shared/workout';
import type { ReactNode } from 'react';
import { enter, pressKeypad } from '../commands/entry';
import { useLog } from '../log/state';
import { Key, KeyRow } from './Key';

const DIGITS: KeyName[] = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const RESERVES = [0, 1, 2, 3, 4, 5];
const EASY_RPE = 5;

export function DigitKeys({ hasPoint }: { hasPoint: boolean }): ReactNode {
  const log = useLog();
  const digit = (key: KeyName): ReactNode => (
    <Key key={key} label={key} onPress={() => pressKeypad(log, key)} />
  );
  return (
    <>
      {chunksOf(DIGITS, 3).map((row) => (
        <KeyRow key={row[0]}>{row.map(digit)}</KeyRow>
      ))}
      <KeyRow>
        {hasPoint && (
          <Key label="." spokenLabel="Decimal point" onPress={() => pressKeypad(log, '.')} />
        )}
        {digit('0')}
        <Key
          icon="backspace-outline"
          spokenLabel="Erase"
          onPress={() => pressKeypad(log, 'erase')}
        />
      </KeyRow>
    </>
  );
}

type RpeKeyProps = { rpe: number; meaning: string; isChosen?: boolean; onPress(): void };

export function RpeKey({ rpe, meaning, isChosen, onPress }: RpeKeyProps): ReactNode {
  return (
    <Key
      label={String(rpe)}
      caption={meaning}
      spokenLabel={`RPE ${rpe}: ${meaning}`}
      kind={isChosen ? 'chosen' : 'plain'}
      onPress={onPress}
    />
  );
}

export function RpeKeys({ set }: { set: LoggedSet }): ReactNode {
  const log = useLog();
  const key = ({ rpe, meaning }: { rpe: number; meaning: string }): ReactNode => (
    <RpeKey
      key={rpe}
      rpe={rpe}
      meaning={meaning}
      isChosen={set.rpe === rpe}
      onPress={() => enter(log, set.id, effortFromRpe(rpe))}
    />
  );
  return (
    <>
      {chunksOf(RPE_MEANINGS, 3).map((row, index) => (
        <KeyRow key={index}>{row.map(key)}</KeyRow>
      ))}
      <KeyRow>
        {key({ rpe: EASY_RPE, meaning: 'Too easy to tell' })}
        <ClearKey setId={set.id} />
      </KeyRow>
    </>
  );
}

export function RirKeys({ set }: { set: LoggedSet }): ReactNode {
  const log = useLog();
  return (
    <>
      {chunksOf(RESERVES, 3).map((row) => (
        <KeyRow key={row[0]}>
          {row.map((rir) => (
            <Key
              key={rir}
              label={String(rir)}
              caption={`RPE ${effortFromRir(rir).rpe}`}
              spokenLabel={`RIR ${rir}: RPE ${effortFromRir(rir).rpe}`}
              kind={set.rir === rir ? 'chosen' : 'plain'}
              onPress={() => enter(log, set.id, effortFromRir(rir))}
            />
          ))}
        </KeyRow>
      ))}
      <KeyRow>
        <ClearKey setId={set.id} />
      </KeyRow>
    </>
  );
}

function ClearKey({ setId }: { setId: string }): ReactNode {
  const log = useLog();
  return <Key kind="command" label="Clear" onPress={() => enter(log, setId, NO_EFFORT)} />;
}
