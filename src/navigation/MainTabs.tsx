import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AiCenterScreen } from '@/features/agent/AiCenterScreen';
import { useSettings } from '@/hooks/useSettings';

import { AUTOMATION_TABS } from './areas/automation';
import { FINANCE_TABS } from './areas/finance';
import { PRODUCTIVITY_TABS } from './areas/productivity';
import { BottomTabBar } from './BottomTabBar';
import { MainHeader } from './MainHeader';
import { TopTabs } from './TopTabs';
import type { MainTabParams } from './types';

const Tabs = createBottomTabNavigator<MainTabParams>();

function ProductivityTab() {
  const initialName = useSettings().defaultViews.productivity;
  return <TopTabs title="Productivity" tabs={PRODUCTIVITY_TABS} initialName={initialName} />;
}

function FinanceTab() {
  const initialName = useSettings().defaultViews.finance;
  return <TopTabs title="Finance" tabs={FINANCE_TABS} initialName={initialName} />;
}

function AiCenterTab() {
  return (
    <>
      <MainHeader title="AI Center" />
      <AiCenterScreen />
    </>
  );
}

function AutomationTab() {
  const initialName = useSettings().defaultViews.automation;
  return <TopTabs title="Automation" tabs={AUTOMATION_TABS} initialName={initialName} />;
}

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <BottomTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Productivity" component={ProductivityTab} />
      <Tabs.Screen name="Finance" component={FinanceTab} />
      <Tabs.Screen name="AiCenter" component={AiCenterTab} />
      <Tabs.Screen name="Automation" component={AutomationTab} />
    </Tabs.Navigator>
  );
}
