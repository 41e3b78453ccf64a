import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { space, themedStyles } from '@/theme';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export const TABS: Record<string, { label: string; icon: IconName; activeIcon: IconName }> = {
  index: { label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  moments: { label: 'Moments', icon: 'book-outline', activeIcon: 'book' },
  endo: { label: 'Endo', icon: 'sparkles-outline', activeIcon: 'sparkles' },
  map: { label: 'Map', icon: 'apps-outline', activeIcon: 'apps' },
};

/** Our own, because the stock bar has a fixed height that cuts off large text. */
export function TabBar({ state, navigateToTab, insets }: TabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Sections" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name, key }, index) => {
        const { label, icon, activeIcon } = TABS[name]!;
        const selected = index === state.index;
        const ink = selected ? 'green' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigateToTab(key)}
            style={styles.tab}
          >
            <Icon name={selected ? activeIcon : icon} size={24} ink={ink} />
            <Text variant="caption" ink={ink} numberOfLines={1} pinned>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
}));
