import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { createInitialState, type StoredState } from '@/domain/stored-state';
import { useServices } from '@/services/services-context';
import { useLocalization } from '@/shared/i18n/localization-context';
import { fontFamily } from '@/shared/theme';
import { type LoadResult, loadState } from '@/store/load-state';
import { StoreContext } from '@/store/store-context';
import boldFont from '../../assets/fonts/PretendardJP-Bold.otf';
import mediumFont from '../../assets/fonts/PretendardJP-Medium.otf';
import { createAppRuntime } from './app-runtime';
import { RecoveryScreen } from './recovery-screen';
import { routeContext } from './route-context';
import { StartupMessage } from './startup-message';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until fonts and data are loaded. No store exists before that. */
export function Startup(): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({
    [fontFamily.medium]: mediumFont,
    [fontFamily.bold]: boldFont,
  });
  const [loadResult, setLoadResult] = useState<LoadResult | null>(null);
  const isReady = loadResult !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => void loadState(services).then(setLoadResult), [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  switch (loadResult.status) {
    case 'loaded':
      return <RunningApp loadedState={loadResult.state} />;
    case 'empty':
      if (!loadResult.recoveryCopy) return <RunningApp />;
      return <RecoveryScreen {...loadResult} onResolve={setLoadResult} />;
    case 'corrupt':
      return <RecoveryScreen {...loadResult} onResolve={setLoadResult} />;
    case 'readFailed':
    case 'unsupportedVersion':
      return <StartupMessage kind={loadResult.status} />;
  }
}

/** Without `loadedState`, the app starts as a fresh install. */
function RunningApp({ loadedState }: { loadedState?: StoredState }): ReactNode {
  const services = useServices();
  const localization = useLocalization();
  const [runtime] = useState(() =>
    createAppRuntime(
      services,
      loadedState ?? createInitialState(services.createId(), services.getNow()),
      localization,
    ),
  );

  useEffect(() => runtime.startSubscribers(), [runtime]);
  useEffect(() => runtime.actions.setLocalization(localization), [runtime, localization]);

  return (
    <StoreContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </StoreContext>
  );
}
