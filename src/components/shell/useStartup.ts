import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { NewerDatabaseError } from '@/db/migrations';
import { openAppStore, type AppStore } from '@/store/appStore';
import { useServices } from '@/store/hooks';

type Startup =
  { status: 'loading' } | { status: 'ready'; store: AppStore } | { status: 'newerDatabase' | 'openFailure' };

const FONT_SOURCES = { Nunito_600SemiBold, Nunito_700Bold, Nunito_800ExtraBold, Ionicons };

/** Loads the fonts and opens the store in parallel. Without the fonts, the app runs in the system font. */
export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openAppStore(services).then(
      (store) => {
        setStartup({ status: 'ready', store });
        return store;
      },
      (error: unknown) => {
        services.system.logError(error);
        setStartup({ status: error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailure' });
      },
    );
    // A render error unmounts the layout, and its Retry opens a new connection.
    return () =>
      void opening.then((store) => store?.enqueue(store.repository.close)).catch(services.system.logError);
  }, [services, attemptCount]);

  return {
    startup: areFontsLoaded || fontError ? startup : { status: 'loading' },
    retryStartup: () => setAttemptCount((count) => count + 1),
  };
}
