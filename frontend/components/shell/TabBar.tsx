import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Gem from 'lucide-react-native/icons/gem';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Radio from 'lucide-react-native/icons/radio';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, FLOATING_SHADOW, TAB_BAR_HEIGHT } from '@/constants/theme';
import { TabBarItem } from './TabBarItem';
import { TabBarScrim } from './TabBarScrim';

const TABS = [
  { routeName: 'index', label: 'Guide', icon: Gem },
  { routeName: 'live', label: 'Live', icon: Radio },
  { routeName: 'shop', label: 'Shop', icon: ShoppingBag },
  { routeName: 'collection', label: 'Collection', icon: LayoutGrid },
  { routeName: 'me', label: 'Me', icon: UserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routes[state.index]?.name;
  const bottom = Math.max(insets.bottom, CARD_GAP);

  function selectTab(routeName: string): void {
    // useScrollToTop listens for this event.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  }

  return (
    <>
      <TabBarScrim height={bottom + TAB_BAR_HEIGHT} />
      <View
        role="tablist"
        className="absolute inset-x-3 flex-row rounded-tab-bar border border-border bg-surface px-1.5"
        style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: FLOATING_SHADOW }}
      >
        {TABS.map(({ routeName, label, icon }) => (
          <TabBarItem
            key={routeName}
            label={label}
            icon={icon}
            isSelected={routeName === selectedRouteName}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
    </>
  );
}
