import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createApi } from '@/api/createApi';
import { resolveApiUrl } from '@/api/resolveApiUrl';
import { App } from '@/App';
import { defineBackgroundTask } from '@/platform/expo/backgroundScheduler';
import { createExpoAdapters } from '@/platform/expo/createExpoAdapters';
import { getAppServices } from '@/services/appServices';
import { runBackgroundWork } from '@/services/lifecycle';

const adapters = createExpoAdapters();
const api = createApi({
  baseUrl: resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    metroHostUri: Constants.expoConfig?.hostUri,
    isDevelopment: __DEV__,
  }),
});

defineBackgroundTask(async () => runBackgroundWork(await getAppServices({ adapters, api })));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { adapters, api }));
