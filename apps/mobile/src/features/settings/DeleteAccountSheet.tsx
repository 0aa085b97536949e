import { useState, type ReactNode } from 'react';
import { Button, reasonOf, Sheet, Text, TextField } from '@/components/ui';
import { eraseAccount } from './account';

type DeleteAccountSheetProps = { accountId: string; onClose(): void };

export function DeleteAccountSheet({ accountId, onClose }: DeleteAccountSheetProps): ReactNode {
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text tone="muted">
        This erases your workouts, programs, videos and shared links, on the server and on this
        device. It cannot be undone, so export first if you want a copy.
      </Text>
      <PasswordCheck accountId={accountId} />
    </Sheet>
  );
}

function PasswordCheck({ accountId }: { accountId: string }): ReactNode {
  const [password, setPassword] = useState('');
  const [error, setError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  async function submit(): Promise<void> {
    if (password === '') return setError('Enter your password.');
    setError(undefined);
    setIsBusy(true);
    await eraseAccount(accountId, password).catch((failure) => setError(reasonOf(failure)));
    setIsBusy(false);
  }

  return (
    <>
      <TextField
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={error}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button large kind="danger" label="Delete for good" busy={isBusy} onPress={submit} />
    </>
  );
}
