import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { AppRoot } from '../src/app-root';
import { createDeviceServices } from '../src/data/device/device-services';
import { createBrowserServices } from './browser/browser-services';

const services = Platform.OS === 'web' ? createBrowserServices() : createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
