import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';

import { MainHeader } from './MainHeader';
import { TopTabBar } from './TopTabBar';
import type { TopTabDefinition } from './types';

const Tabs = createMaterialTopTabNavigator();

// Horizontal swipes belong to rows and calendar pages.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false };

type Props = { title: string; tabs: readonly TopTabDefinition[]; initialName: string };

export function TopTabs({ title, tabs, initialName }: Props) {
  function renderTabBar({ state, navigation }: MaterialTopTabBarProps) {
    const selectedTab = tabs[state.index];
    return (
      <>
        <MainHeader title={selectedTab?.HeaderTitle ? <selectedTab.HeaderTitle /> : title} />
        <TopTabBar tabs={tabs} selectedName={selectedTab?.name} onSelect={navigation.navigate} />
      </>
    );
  }

  if (tabs.length === 0) return <MainHeader title={title} />;
  return (
    <Tabs.Navigator
      initialRouteName={tabs.find(({ name }) => name === initialName)?.name}
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={SCREEN_OPTIONS}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
