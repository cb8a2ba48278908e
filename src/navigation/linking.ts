import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { AUTOMATION_TABS } from './areas/automation';
import { FINANCE_TABS } from './areas/finance';
import { PRODUCTIVITY_TABS } from './areas/productivity';
import { STACK_SCREENS } from './screens';
import type { RootStackParams, TopTabDefinition } from './types';

function getTabPaths(tabs: readonly TopTabDefinition[]) {
  return { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) };
}

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['tessera://'],
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Productivity: getTabPaths(PRODUCTIVITY_TABS),
          Finance: getTabPaths(FINANCE_TABS),
          AiCenter: 'ai',
          Automation: getTabPaths(AUTOMATION_TABS),
        },
      },
      ...Object.fromEntries(
        STACK_SCREENS.flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
      ),
    },
  },
  // The query string is dropped, so a link from another app cannot set arbitrary route params.
  getStateFromPath: (path, options) => getStateFromPath(path.replace(/\?.*/, ''), options),
};
