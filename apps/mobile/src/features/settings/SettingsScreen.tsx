import { useState, type ReactNode } from 'react';
import { attempt, ListRow, RowGroup, Screen, Section } from '@/components/ui';
import { useAccount } from '@/features/auth';
import { SyncRows } from '@/features/sync';
import { MobileDataRow } from '@/features/videos';
import { signOutWithCare } from './account';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRows } from './ExportRows';
import { TrainingRows } from './TrainingRows';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" width="form">
      <Section title="Training">
        <TrainingRows />
      </Section>
      <Section title="Export">
        <ExportRows />
      </Section>
      <Section title="Sync">
        <RowGroup>
          <SyncRows />
          <MobileDataRow />
        </RowGroup>
      </Section>
      <Section title="Account">
        <AccountRows />
      </Section>
    </Screen>
  );
}

function AccountRows(): ReactNode {
  const account = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);
  if (!account) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          detail={account.email}
          trailing={null}
          onPress={() => attempt('You were not signed out', signOutWithCare)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          trailing={null}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && (
        <DeleteAccountSheet accountId={account.id} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}
