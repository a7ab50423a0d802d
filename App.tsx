import { useEffect, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/toast';
import { i18n } from './src/localization/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/runtime/createRuntime';
import { StartFailedScreen } from './src/screens/status/StartFailedScreen';
import { ServicesContext } from './src/services/ServicesContext';
import { useTheme } from './src/theme/useTheme';

export default function App({ runtime }: { runtime: Runtime }) {
  const { services } = runtime;
  const { colors, isDark } = useTheme();
  const state = useSyncExternalStore(runtime.subscribe, runtime.getState);

  useEffect(() => {
    runtime.start().then(services.hideSplashScreen);
  }, [runtime, services]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <ServicesContext.Provider value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary onError={services.crashReporter.reportError}>
              {state.status === 'ready' && (
                <Provider key={state.generation} store={state.store}>
                  <RootNavigator />
                </Provider>
              )}
              {state.status === 'failed' && (
                <StartFailedScreen onRetry={runtime.start} />
              )}
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext.Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
