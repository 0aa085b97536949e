import type { ReactNode } from 'react';
import { attempt, SwitchRow } from '@/components/ui';
import { useLocalQuery, write } from '@/db';
import { isMobileDataAllowed, MOBILE_DATA_KEY } from './mobile-data';
import { currentUploader } from './UploadRunner';

async function allowMobileData(isAllowed: boolean): Promise<void> {
  await write((tx) => tx.setLocal(MOBILE_DATA_KEY, isAllowed));
  currentUploader().wake();
}

export function MobileDataRow(): ReactNode {
  const { data: isOn = false } = useLocalQuery(
    [MOBILE_DATA_KEY],
    ['LocalValue'],
    isMobileDataAllowed,
  );
  return (
    <SwitchRow
      icon="cellular-outline"
      title="Upload videos on mobile data"
      detail={isOn ? 'On any network' : 'On Wi-Fi only'}
      isOn={isOn}
      onChange={(isAllowed) =>
        attempt('The setting was not saved', () => allowMobileData(isAllowed))
      }
    />
  );
}
