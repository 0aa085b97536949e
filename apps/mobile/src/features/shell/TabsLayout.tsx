import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { MinimisedBar } from '@/features/workout';
import { size, themedStyles, useIsWide } from '@/theme';
import { TABS } from './tabs';

export function TabsLayout(): ReactNode {
  const styles = useStyles();
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: styles.canvas }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

/** A browser keeps the other tabs drawn underneath, where the Tab key would reach them. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const onTheWeb = { inert: !useIsFocused() };
  return (
    <View style={StyleSheet.absoluteFill} {...onTheWeb}>
      {children}
    </View>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const current = state.routes[state.index]?.name;
  return (
    <View style={[styles.canvas, { paddingBottom: insets.bottom }]}>
      <MinimisedBar />
      {!isWide && (
        <View role="tablist" style={styles.bar}>
          {TABS.map(({ route, label, icon }) => {
            const isCurrent = route === current;
            const tone = isCurrent ? 'accent' : 'faint';
            return (
              <Touchable
                key={route}
                role="tab"
                aria-label={label}
                aria-selected={isCurrent}
                onPress={() => navigation.navigate(route)}
                style={styles.tab}
              >
                <Icon name={isCurrent ? icon : `${icon}-outline`} size={23} tone={tone} />
                <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.2}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { backgroundColor: colors.canvas },
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  tab: { flex: 1, minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
