import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { MIN_PASSWORD_LENGTH } from '@powerlog/shared/accounts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Column, FormField, Notice, reasonOf } from '@/components/ui';
import { serverAddress } from '@/platform/server-address';
import { enter, type Entry } from './account-commands';
import { BrandPage } from './BrandPage';
import { saveDeviceChoices, serverUrl } from './device-choices';
import { formSchemas } from './sign-in-form';
import { useSignIn } from './sign-in-state';

const WORDS = {
  signup: { title: 'Create your account', action: 'Sign up', other: 'I already have an account' },
  login: { title: 'Welcome back', action: 'Sign in', other: 'Create an account' },
};

export function SignInForm({ firstEntry }: { firstEntry: Entry }): ReactNode {
  const expiredEmail = useSignIn((state) => state.expiredEmail);
  const [entry, setEntry] = useState(firstEntry);
  const [failure, setFailure] = useState<string | null>(null);
  const { control, handleSubmit, formState, setFocus, clearErrors } = useForm({
    resolver: standardSchemaResolver(formSchemas[entry]),
    defaultValues: { email: expiredEmail ?? '', password: '', server: serverUrl() },
  });
  const words = WORDS[entry];
  const isSignUp = entry === 'signup';

  const submit = handleSubmit(async ({ server, ...credentials }) => {
    setFailure(null);
    try {
      if (serverAddress.isChosenByUser) await saveDeviceChoices({ server });
      await enter(entry, credentials);
    } catch (error) {
      setFailure(reasonOf(error));
    }
  });

  function switchEntry(): void {
    setEntry(isSignUp ? 'login' : 'signup');
    setFailure(null);
    clearErrors();
  }

  return (
    <BrandPage
      title={words.title}
      message="Your log stays on this device and is backed up to your own server."
    >
      <Column gap="lg">
        {!!expiredEmail && <Notice message="Sign in again to go on syncing. Nothing was lost." />}
        {serverAddress.isChosenByUser && (
          <FormField
            control={control}
            name="server"
            label="Server address"
            placeholder="https://log.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <FormField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          hint={isSignUp ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          // A wrong password is typed again here.
          blurOnSubmit={false}
          onSubmitEditing={() => void submit()}
        />
        {!!failure && <Notice tone="danger" message={failure} />}
      </Column>
      <Column gap="sm">
        <Button
          large
          kind="primary"
          label={words.action}
          busy={formState.isSubmitting}
          onPress={submit}
        />
        <Button kind="quiet" label={words.other} onPress={switchEntry} />
      </Column>
    </BrandPage>
  );
}
