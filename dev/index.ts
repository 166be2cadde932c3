import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { registerWidgetTasks } from '@/widgets/deviceWidgets';

import { DevApp } from './DevApp';

if (Platform.OS !== 'web') registerWidgetTasks();
registerRootComponent(DevApp);
