import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/runtime/AppRoot';
import { createDeviceServices } from '@/runtime/createDeviceServices';
import { routeContext } from '@/runtime/routeContext';
import { registerWidgetTasks } from '@/widgets/deviceWidgets';

registerWidgetTasks();
void preventAutoHideAsync();
const services = createDeviceServices();
registerRootComponent(() => createElement(AppRoot, { services, routeContext }));
