import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device';

const services = createDeviceServices();

function PhoneApp(): ReactNode {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
