// The navigator: sign-in screens, the new user's name, or the app itself.

import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTE } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { linking } from './links';
import { MAIN_SCREENS } from './screens';

const { Navigator, Screen: Route } = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    primary: PALETTE.brand,
    background: PALETTE.ground,
    card: PALETTE.card,
    text: PALETTE.ink,
    border: PALETTE.line,
    notification: PALETTE.brand,
  },
};

/**
 * @param {{ screens: Object<string, { getComponent: Function, layout: Function }> }} props one of
 *   the sets in screens.js
 */
export default function RootStack({ screens }) {
  const navigation = useNavigationContainerRef();
  const { notifier, reportError } = useServices();
  const [ready, setReady] = useState(false);
  const isMain = screens === MAIN_SCREENS;

  useEffect(() => {
    if (!ready || !isMain) return undefined;
    notifier.requestPermission().catch(reportError);
    return notifier.onOpen(
      (id) => id === 'inbox' && navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true }),
    );
  }, [ready, isMain, navigation, notifier, reportError]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={isMain ? linking : undefined}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Route key={name} name={name} {...screen} />
        ))}
      </Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
