import { StatusBar } from 'expo-status-bar';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineAnnouncer } from './src/components/feedback/OfflineBanner';
import { ToastHost } from './src/components/feedback/ToastHost';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { StartupGate } from './src/components/layout/StartupGate';
import { ServicesProvider } from './src/context/ServicesContext';
import { SupplierProvider } from './src/context/SupplierProvider';
import { RootStack } from './src/navigation/RootStack';
import { paperTheme } from './src/styles/libraryThemes';

/** `adapters` holds the platform parts that the entry point supplies: see index.js. */
export function App({ apiUrl, adapters }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ThemeProvider theme={paperTheme}>
        <ServicesProvider apiUrl={apiUrl} adapters={adapters}>
          <StartupGate>
            <SupplierProvider>
              <ErrorBoundary>
                <RootStack />
              </ErrorBoundary>
            </SupplierProvider>
            <ToastHost />
            <OfflineAnnouncer />
          </StartupGate>
        </ServicesProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
