import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from '@components/feedback/ErrorBoundary';
import {RootNavigator} from '@navigation/RootNavigator';
import {ServicesProvider} from '@providers/ServicesProvider';
import {ThemeProvider} from '@providers/ThemeProvider';
import {ToastProvider} from '@providers/ToastProvider';
import {createTranslator} from '@translations/createTranslator';

/** @param {{adapters: import('@providers/adapters').Adapters, apiUrl: string}} props */
export function App({
  adapters,
  apiUrl,
  safeAreaMetrics = initialWindowMetrics,
}) {
  const [i18n] = useState(() =>
    createTranslator(adapters.locale.getLanguage()),
  );
  const {GestureRoot} = adapters;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary>
            <ServicesProvider adapters={adapters} apiUrl={apiUrl}>
              <ThemeProvider>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ThemeProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
