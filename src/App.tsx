import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/services/types';
import { ServicesContext } from '@/store/hooks';

const routes = require.context('./app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
