import {useEffect, useState, type ReactNode} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {BrandMark} from './components/BrandMark';
import {RequiredUpdatePrompt} from './components/retailer/UpdateDialog';
import {ToastHost} from './components/ToastHost';
import {ServicesContext} from './context/ServicesContext';
import {ThemeProvider, useTheme} from './context/ThemeContext';
import {selectSettings} from './features/settings/settingsSlice';
import {useAppLifecycle} from './hooks/useAppLifecycle';
import {useAppSelector} from './hooks/useAppStore';
import {AppNavigation} from './navigation/AppNavigation';
import type {AppInstance, AppRuntime} from './runtime';
import {RecoveryScreen} from './screens/recovery/RecoveryScreen';

interface AppProps {
  runtime: AppRuntime;
}

function ThemedStatusBar(): ReactNode {
  const {isDark} = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

function LoadedApp({runtime}: AppProps): ReactNode {
  const themePreference = useAppSelector(state => selectSettings(state).theme);
  useAppLifecycle(runtime.runBackgroundTask);
  return (
    <ThemeProvider preference={themePreference}>
      <ThemedStatusBar />
      <AppNavigation />
      <RequiredUpdatePrompt />
      <ToastHost />
    </ThemeProvider>
  );
}

function InstanceLoader({runtime}: AppProps): ReactNode {
  const {colors} = useTheme();
  const {showBoundary} = useErrorBoundary();
  const [instance, setInstance] = useState<AppInstance>();
  useEffect(() => {
    runtime.loadInstance().then(setInstance, showBoundary);
  }, [runtime, showBoundary]);

  return instance ? (
    <Provider store={instance.store}>
      <ServicesContext value={instance.services}>
        <LoadedApp runtime={runtime} />
      </ServicesContext>
    </Provider>
  ) : (
    <View style={[styles.splash, {backgroundColor: colors.background}]}>
      <BrandMark size={96} />
    </View>
  );
}

export function App({runtime}: AppProps): ReactNode {
  useEffect(() => {
    void runtime.platform.links.getInitialUrl().then(runtime.openLink);
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider preference="system">
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={error =>
              runtime.platform.crashReporter.reportError(error)
            }>
            <InstanceLoader runtime={runtime} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
