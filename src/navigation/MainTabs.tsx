import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import FilePlus from 'lucide-react-native/icons/file-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { MainTabBar } from '@/components/MainTabBar';
import type { MainTabParamList } from '@/domain/routes';
import { ConvertScreen } from '@/features/convert/ConvertScreen';
import { useIncomingShares } from '@/features/convert/useIncomingShares';
import { LibraryScreen } from '@/features/library/LibraryScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { ToolsScreen } from '@/features/tools/ToolsScreen';

const Tabs = createBottomTabNavigator<MainTabParamList>();

const TAB_ICONS = new Map([
  ['Convert', FilePlus],
  ['Library', LibraryBig],
  ['Tools', LayoutGrid],
  ['Settings', Settings],
]);

export function MainTabs(): ReactNode {
  useIncomingShares();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Convert" component={ConvertScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const activeRouteKey = state.routes[state.index]?.key ?? '';
  const tabBarStyle = StyleSheet.flatten(descriptors[activeRouteKey]?.options.tabBarStyle);
  if (tabBarStyle && 'display' in tabBarStyle && tabBarStyle.display === 'none') return null;

  const tabs = state.routes.map((route) => ({
    label: route.name,
    icon: TAB_ICONS.get(route.name) ?? LayoutGrid,
    onPress: (): void => {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (route.key === activeRouteKey || event.defaultPrevented) return;
      playSelectionHaptic();
      navigation.navigate(route.name);
    },
  }));
  return <MainTabBar tabs={tabs} activeIndex={state.index} />;
}
