import { useMemo, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getLocales } from 'react-native-localize';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppContent } from './AppContent';
import { DoubleTapGuard } from './components/atoms/DoubleTapGuard';
import { AppToast } from './components/molecules/AppToast';
import { ErrorBoundary } from './components/organisms/ErrorBoundary';
import { StorageLoading } from './components/organisms/StorageLoading';
import { EnvironmentContext, type Environment } from './hooks/useEnvironment';
import { ReducedMotionContext, useSystemReducedMotion } from './hooks/useReducedMotion';
import { applyLanguage } from './i18n';
import { pickLanguage } from './i18n/languages';
import { Catalog } from './modules/content/Catalog';
import { TaskLoader } from './modules/content/TaskLoader';
import type { Services } from './services/Services';
import { createStore, type PersistedStore } from './store/createStore';
import { darkPalette, lightPalette } from './theme/colors';
import { layout } from './theme/metrics';
import { DarkThemeContext } from './theme/useTheme';

function createEnvironment(services: Services): Environment {
  return {
    ...services,
    catalog: new Catalog(services.content.pack),
    taskLoader: new TaskLoader(services.content),
  };
}

/** Starts loading the stored state, and keeps the interface in its language. */
function openStore(environment: Environment): PersistedStore {
  const deviceLanguage = pickLanguage(getLocales().map(locale => locale.languageTag));
  const { store, persistor } = createStore({ ...environment, deviceLanguage });
  applyLanguage(deviceLanguage);
  store.subscribe(() => applyLanguage(store.getState().settings.language));
  return { store, persistor };
}

export function App({ services }: { services: Services }): ReactElement {
  const environment = useMemo(() => createEnvironment(services), [services]);
  const [{ store, persistor, loadCount }, setStore] = useState(() => ({
    ...openStore(environment),
    loadCount: 1,
  }));
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useSystemReducedMotion();
  const backgroundColor = (isDark ? darkPalette : lightPalette).page;

  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <EnvironmentContext value={environment}>
          <DarkThemeContext value={isDark}>
            <ReducedMotionContext value={isMotionReduced}>
              <DoubleTapGuard>
                {/* Android draws edge to edge and no longer resizes the window for the keyboard. */}
                <KeyboardAvoidingView behavior="padding" style={layout.fill}>
                  <SafeAreaView edges={['left', 'right']} style={layout.fill}>
                    <Provider key={loadCount} store={store}>
                      <PersistGate persistor={persistor} loading={<StorageLoading />}>
                        <ErrorBoundary>
                          <AppContent
                            persistor={persistor}
                            onReload={() =>
                              setStore({ ...openStore(environment), loadCount: loadCount + 1 })
                            }
                          />
                        </ErrorBoundary>
                      </PersistGate>
                    </Provider>
                  </SafeAreaView>
                </KeyboardAvoidingView>
                <AppToast />
              </DoubleTapGuard>
            </ReducedMotionContext>
          </DarkThemeContext>
        </EnvironmentContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
