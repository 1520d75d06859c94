import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppearanceProvider } from './components/AppearanceProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { LoadingIndicator } from './components/LoadingIndicator';
import { StandaloneScreen } from './components/screens/StandaloneScreen';
import { RecoveryScreen } from './features/backup/screens/RecoveryScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppSelector } from './redux/hooks';
import { selectSettings } from './redux/selectors/tables';
import { useStoreLoader } from './redux/useStoreLoader';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';

function LoadingScreen() {
  const { t } = useTranslation();

  return (
    <StandaloneScreen>
      <LoadingIndicator message={t('common.loading')} />
    </StandaloneScreen>
  );
}

function LoadedApp() {
  const { theme, language, currency } = useAppSelector(selectSettings);

  return (
    <AppearanceProvider theme={theme} language={language} currency={currency}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const load = useStoreLoader(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {load.status === 'loaded' ? (
            <Provider store={load.reduxStore}>
              <LoadedApp />
            </Provider>
          ) : (
            <AppearanceProvider>
              {load.status === 'failed' ? (
                <RecoveryScreen
                  loadError={load.error}
                  onReload={load.reloadStore}
                />
              ) : (
                <LoadingScreen />
              )}
            </AppearanceProvider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
