import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { corner, maxWidth, size, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Column, Inline } from './layout';
import { Text } from './Text';
import { measureFloors } from './ToastFloor';
import { TopLayer } from './TopLayer';
import { Touchable } from './Touchable';

export type Toast = {
  message: string;
  reason?: string;
  action?: { label: string; onPress(): void };
};

/** Often enough to follow a keypad or a sheet that opens under the toast. */
const MEASURE_EVERY_MS = 200;

export function Toasts({ latest }: { latest: Toast | null }): ReactNode {
  const { height } = useWindowDimensions();
  const [floor, setFloor] = useState(height);
  useEffect(() => {
    if (!latest) return;
    const duration = latest.action || latest.reason ? 7000 : 3500;
    const id = toast.custom(<ToastCard {...latest} onDone={() => toast.dismiss(id)} />, {
      duration,
    });
    AccessibilityInfo.announceForAccessibility(latest.message);
    measureFloors(setFloor);
    const following = setInterval(() => measureFloors(setFloor), MEASURE_EVERY_MS);
    const ending = setTimeout(() => clearInterval(following), duration);
    return () => {
      toast.dismiss(id);
      clearInterval(following);
      clearTimeout(ending);
    };
  }, [latest]);
  const offset = Math.max(height - floor, initialWindowMetrics?.insets.bottom ?? 0) + space.sm;
  return (
    <TopLayer>
      {/* A window of its own would hold VoiceOver for as long as the toast shows. */}
      <Toaster position="bottom-center" offset={offset} fullWindowOverlay={false} />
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
