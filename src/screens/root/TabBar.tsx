import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

export const TABS = [
  { routeName: 'index', label: 'Today', icon: 'sun' },
  { routeName: 'programme', label: 'Programme', icon: 'calendar' },
  { routeName: 'log', label: 'Log', icon: 'list' },
  { routeName: 'races', label: 'Races', icon: 'flag' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="navigation"
      className="border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" aria-label="Sections" className="flex-row">
        {TABS.map(({ routeName, label, icon }, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'ink' : 'quiet';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="flex-1 items-center gap-1 pb-2 pt-2.5"
            >
              <Icon name={icon} size={22} tone={tone} />
              <Text variant={isSelected ? 'captionStrong' : 'caption'} tone={tone} fixedSize={12}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
