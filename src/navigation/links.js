// Links that open the app: nkae://inbox, nkae://account and nkae://events/<id>.

import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';

// React Navigation would otherwise open any screen by name, with whatever a link's author passes.
const KNOWN = /^\/?(inbox|account|events\/\w+)\/?(\?|$)/;

export const linking = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Events: '', Inbox: 'inbox', Account: 'account' } },
      Dashboard: 'events/:eventId',
    },
  },
  // Links only come in. Nothing about the books is ever put into an address.
  getPathFromState: () => '/',
  getStateFromPath(path, config) {
    const [, known] = KNOWN.exec(path) ?? [];
    return known && getStateFromPath(known, config);
  },
};
