import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { MainHeader } from './MainHeader';
import { TopTabBar } from './TopTabBar';
import type { TopTabDefinition } from './types';

const Tabs = createMaterialTopTabNavigator();

// Horizontal swipes belong to rows and calendar pages.
const SCREEN_OPTIONS = { lazy: true, swipeEnabled: false, animationEnabled: false };

type Props = { title: string; tabs: readonly TopTabDefinition[]; initialName: string };

function TopTabsHeader({
  title,
  tabs,
  initialName,
  state,
  navigation,
}: Props & MaterialTopTabBarProps) {
  const selectedTab = tabs[state.index];
  const appliedNameRef = useRef(initialName);
  // `initialRouteName` applies only on mount, so a changed default view is applied on return.
  useFocusEffect(
    useCallback(() => {
      if (appliedNameRef.current !== initialName) navigation.navigate(initialName);
      appliedNameRef.current = initialName;
    }, [initialName, navigation]),
  );

  return (
    <>
      <MainHeader title={selectedTab?.HeaderTitle ? <selectedTab.HeaderTitle /> : title} />
      <TopTabBar tabs={tabs} selectedName={selectedTab?.name} onSelect={navigation.navigate} />
    </>
  );
}

export function TopTabs(props: Props) {
  const { tabs, initialName } = props;
  return (
    <Tabs.Navigator
      initialRouteName={initialName}
      backBehavior="initialRoute"
      tabBar={(tabBarProps) => <TopTabsHeader {...props} {...tabBarProps} />}
      screenOptions={SCREEN_OPTIONS}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
