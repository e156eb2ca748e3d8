import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useSaveNotesOnAppStateChange } from './components/entries/useSaveNotesOnAppStateChange';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastHost } from './components/feedback/ToastHost';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppDependencies } from './services/appServices';
import { AppStateProvider } from './store/AppStateProvider';
import { ServicesProvider } from './store/ServicesContext';

function AppContent(): ReactNode {
  useSaveNotesOnAppStateChange();
  return (
    <>
      <ErrorBoundary>
        <AppNavigator />
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}

export function AppRoot(dependencies: AppDependencies): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider {...dependencies}>
            <AppStateProvider>
              <AppContent />
            </AppStateProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
