import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Presentation } from './components/Presentation';
import { OpenStorageContext, useOpenStorage } from './hooks/useAppContext';
import { useAppStateChange } from './hooks/useAppStateChange';
import { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
import { useRecordingRecovery } from './hooks/useRecordingRecovery';
import { ServicesContext, useServices } from './hooks/useServices';
import { useSettings } from './hooks/useSettings';
import { RestartContext, useStartup } from './hooks/useStartup';
import { AppNavigator } from './navigation/AppNavigator';
import { FirstRunScreen } from './screens/firstRun/FirstRunScreen';
import { LaunchScreen } from './screens/firstRun/LaunchScreen';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services';
import { ThemeProvider } from './theme';
import { getDeviceLanguage } from './usecases/settings/loadSettings';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Startup />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const launchScreen = (
  <ThemeProvider preference="system">
    <LaunchScreen />
  </ThemeProvider>
);

function Startup(): ReactElement {
  const services = useServices();
  const [state, restart] = useStartup(services);
  if (state.status === 'opening') {
    return launchScreen;
  }
  return (
    <RestartContext value={restart}>
      {state.status === 'recovery' ? (
        <Presentation
          language={getDeviceLanguage(services)}
          theme="system"
          fallback={launchScreen}
        >
          <RecoveryScreen reason={state.reason} onRetry={restart} />
        </Presentation>
      ) : (
        <OpenStorageContext value={state.storage}>
          <QueryClientProvider client={state.queryClient}>
            <RunningApp />
          </QueryClientProvider>
        </OpenStorageContext>
      )}
    </RestartContext>
  );
}

function RunningApp(): ReactElement {
  const { language, theme, firstRunCompleted } = useSettings();
  const { autosave } = useOpenStorage();
  // The system can end a background process without further notice.
  useAppStateChange(() => autosave.getState().flushInBackground());
  useEntitlementRefresh();
  useRecordingRecovery();

  return (
    <Presentation language={language} theme={theme} fallback={launchScreen}>
      {firstRunCompleted ? <AppNavigator /> : <FirstRunScreen />}
    </Presentation>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
