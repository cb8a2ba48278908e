import { useNavigation } from '@react-navigation/native';

import type { SettingsFields } from '@/domain/settings';

type Views = SettingsFields['defaultViews'];

/** Switches to a top tab, closing any screen that is open above the tabs. */
export function useOpenTab() {
  const { navigate } = useNavigation();
  return {
    openProductivityTab: (screen: Views['productivity']) =>
      navigate('Main', { screen: 'Productivity', params: { screen } }, { pop: true }),
    openFinanceTab: (screen: Views['finance']) =>
      navigate('Main', { screen: 'Finance', params: { screen } }, { pop: true }),
    openAutomationTab: (screen: Views['automation']) =>
      navigate('Main', { screen: 'Automation', params: { screen } }, { pop: true }),
  };
}
