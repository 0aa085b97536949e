import type { ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Text } from '@/components/ui';
import { corner, maxWidth, space, themedStyles } from '@/theme';

type BrandPageProps = { title: string; message: string; children: ReactNode };

/** The frame of the screens that come before an account. */
export function BrandPage({ title, message, children }: BrandPageProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xxl }]}
      >
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />
        <Column gap="sm">
          <Text role="heading" aria-level={1} variant="readout">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
        </Column>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidth.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    gap: space.xxl,
  },
  mark: {
    width: 72,
    height: 72,
    borderRadius: corner.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
