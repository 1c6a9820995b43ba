import './global.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createExpoDevice } from '@/device/expo/device';
import type { Dependencies } from '@/device/device';

void preventAutoHideAsync();

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');

const dependencies: Dependencies = { apiUrl, fetch, device: createExpoDevice() };

registerRootComponent(() => createElement(App, { dependencies }));
