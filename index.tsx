import { registerRootComponent } from 'expo';
import { AppRoot } from './src/app-root';
import { createDeviceServices } from './src/data/device/device-services';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
