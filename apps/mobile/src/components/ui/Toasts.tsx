import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { corner, maxWidth, size, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';
import { TopLayer } from './TopLayer';
import { Touchable } from './Touchable';

export type Toast = {
  message: string;
  reason?: string;
  action?: { label: string; onPress(): void };
};

export function Toasts({ latest }: { latest: Toast }): ReactNode {
  useEffect(() => {
    const id = toast.custom(<ToastCard {...latest} onDone={() => toast.dismiss(id)} />, {
      duration: latest.action || latest.reason ? 7000 : 3500,
    });
    AccessibilityInfo.announceForAccessibility(latest.message);
    return () => void toast.dismiss(id);
  }, [latest]);
  return (
    <TopLayer>
      {/* A window of its own would hold VoiceOver for as long as the toast shows. */}
      <Toaster position="top-center" offset={size.row} fullWindowOverlay={false} />
    </TopLayer>
  );
}

function ToastCard({ message, reason, action, onDone }: Toast & { onDone(): void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.margins}>
      <Inline style={styles.card}>
        {!!reason && <Icon name="alert-circle" tone="danger" />}
        <Column role={reason ? 'alert' : 'status'} gap="none" grow style={styles.words}>
          <Text variant="strong">{message}</Text>
          {!!reason && (
            <Text variant="label" tone="muted">
              {reason}
            </Text>
          )}
        </Column>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onDone();
              action.onPress();
            }}
          >
            <Text variant="strong" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  margins: { alignItems: 'center', paddingHorizontal: space.lg },
  card: {
    width: '100%',
    maxWidth: maxWidth.dialog,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  action: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md },
  words: { paddingVertical: space.md },
}));
