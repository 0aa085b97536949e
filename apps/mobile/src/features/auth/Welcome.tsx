import { useState, type ReactNode } from 'react';
import { attempt } from '@/components/ui';
import { saveDeviceChoices, useDeviceChoices } from './device-choices';
import { useSignIn } from './sign-in-state';
import { SignInForm } from './SignInForm';
import { UnitChoice } from './UnitChoice';

/** All that shows while nobody is signed in: the unit on first launch, then the form. */
export function Welcome(): ReactNode {
  const hasUnit = useDeviceChoices((choices) => !!choices.firstUnit);
  const isExpired = useSignIn((state) => !!state.expiredEmail);
  const [isFirstLaunch] = useState(!hasUnit && !isExpired);
  if (hasUnit || isExpired) return <SignInForm firstEntry={isFirstLaunch ? 'signup' : 'login'} />;
  return (
    <UnitChoice
      onChoose={(firstUnit) =>
        attempt('The unit was not saved', () => saveDeviceChoices({ firstUnit }))
      }
    />
  );
}
