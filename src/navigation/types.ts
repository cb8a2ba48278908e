import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { AccountRoutes } from './areas/account';
import type { AutomationRoutes, AutomationTabs } from './areas/automation';
import type { FinanceRoutes, FinanceTabs } from './areas/finance';
import type { ProductivityRoutes, ProductivityTabs } from './areas/productivity';
import type { SettingsRoutes } from './areas/settings';

export type MainTabParams = {
  Productivity: NavigatorScreenParams<ProductivityTabs> | undefined;
  Finance: NavigatorScreenParams<FinanceTabs> | undefined;
  AiCenter: undefined;
  Automation: NavigatorScreenParams<AutomationTabs> | undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Main: NavigatorScreenParams<MainTabParams> | undefined;
} & ProductivityRoutes &
  FinanceRoutes &
  AutomationRoutes &
  AccountRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof RootStackParams> = {
  route: { params: RootStackParams[Name] };
};

export type ScreenDefinition<Params> = {
  component: ComponentType<{ route: { params: Params } }>;
  /** The deep link, after `tessera://`. Its parameters must be ids or dates. */
  path?: string;
  /** A form slides up from the bottom. */
  isForm?: boolean;
};

export type ScreenDefinitions<Routes> = { [Name in keyof Routes]: ScreenDefinition<Routes[Name]> };

export type TopTabDefinition<Name extends string = string> = {
  name: Name;
  label: string;
  path: string;
  component: ComponentType;
  /** Replaces the header's title while this tab is selected. */
  HeaderTitle?: ComponentType;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
