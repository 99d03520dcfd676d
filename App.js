// The providers and the navigator. The entry point hands in the services.

import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashGuard from './src/components/common/CrashGuard';
import Icon from './src/components/common/Icon';
import { PAPER_THEME } from './src/constants/paperTheme';
import Root from './src/navigation/Root';
import { abortingLateRequests } from './src/services/requests';
import { createStore } from './src/store';
import { sendInBackground } from './src/store/running/backgroundTask';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function App({ store }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
          <StatusBar style="light" />
          <CrashGuard>
            <Root />
          </CrashGuard>
        </PaperProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

/**
 * Returns the root component. The system can start the app for its background task alone, with no
 * screen, so the store and the task are set up here rather than in a component.
 * @param {object} services by name; they become the thunks' extra argument
 * @returns {() => ReactNode}
 */
export function createApp(services) {
  globalThis.fetch = abortingLateRequests(globalThis.fetch);
  const store = createStore(services);
  services.backgroundTask.define(() => store.dispatch(sendInBackground()));
  return function Nkae() {
    return <App store={store} />;
  };
}
