import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TabButton } from './TabButton';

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
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.routeName}
            {...tab}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}
