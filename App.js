// The providers and the navigator. The entry point hands in the services.

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import CrashGuard from './src/components/common/CrashGuard';
import Icon from './src/components/common/Icon';
import { PAPER_THEME } from './src/constants/paperTheme';
import Root from './src/navigation/Root';
import { createStore } from './src/store';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export default function App({ services }) {
  const [store] = useState(() => createStore(services));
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
