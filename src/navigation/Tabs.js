// The three tabs: Events, Inbox and Account.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import CrashGuard from '../components/common/CrashGuard';
import Icon from '../components/common/Icon';
import { PALETTE, TYPE } from '../constants/theme';
import { t } from '../i18n';
import { selectUnreadCount } from '../store/inbox/selectors';

const Tab = createBottomTabNavigator();

const HEIGHT_WITHOUT_LABEL = 42;

const tab = (words, icon, outline) => ({
  title: t(words),
  tabBarIcon: ({ color, focused }) => (
    <Icon name={focused ? icon : outline} size={24} color={color} />
  ),
});

/** A tab that is not showing stays mounted, so it is put out of the keyboard's reach. */
function TabPage({ children }) {
  return (
    <View style={useIsFocused() ? styles.page : styles.away}>
      <CrashGuard>{children}</CrashGuard>
    </View>
  );
}

export default function Tabs() {
  const count = useSelector(selectUnreadCount);
  const insets = useSafeAreaInsets();
  const labelHeight = TYPE.label.lineHeight * useWindowDimensions().fontScale;
  const badge = count > 0 && {
    tabBarBadge: count > 99 ? '99+' : count,
    tabBarAccessibilityLabel: t('inbox.unread', { count }),
  };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: PALETTE.brand,
        tabBarInactiveTintColor: PALETTE.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: HEIGHT_WITHOUT_LABEL + labelHeight + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Events"
        getComponent={() => require('../screens/main/events/EventsScreen').default}
        options={tab('events.title', 'book-open-page-variant', 'book-open-page-variant-outline')}
      />
      <Tab.Screen
        name="Inbox"
        getComponent={() => require('../screens/main/InboxScreen').default}
        options={{ ...tab('inbox.title', 'bell', 'bell-outline'), ...badge }}
      />
      <Tab.Screen
        name="Account"
        getComponent={() => require('../screens/main/profile/AccountScreen').default}
        options={tab('account.title', 'account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  away: { display: 'none' },
  label: { fontSize: TYPE.label.fontSize, lineHeight: TYPE.label.lineHeight, fontWeight: '600' },
});
