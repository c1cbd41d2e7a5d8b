import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from '@/bootstrap/app-root';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
