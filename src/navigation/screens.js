// The stack's screens. Each is loaded when it is first opened.

import CrashGuard from '../components/common/CrashGuard';
import EventGate from '../components/events/EventGate';

/**
 * @template Params
 * @typedef {{ navigation: object, route: { params: Params } }} ScreenProps
 */

/**
 * @typedef {(screen: string, params?: object) => void} Open goes to a screen, with the calling
 *   screen's event or scope added to the params
 */

/** `needs` is what the user's role must allow in the event that the screen is about. */
const screen = (load, needs) => ({
  getComponent: () => load().default,
  layout: ({ navigation, route, children }) => (
    <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {route.params?.eventId ? (
        <EventGate eventId={route.params.eventId} entryKey={route.params.id} needs={needs}>
          {children}
        </EventGate>
      ) : (
        children
      )}
    </CrashGuard>
  ),
});

const ResetPassword = screen(() => require('../screens/auth/ResetPasswordScreen'));

export const SIGN_IN_SCREENS = {
  Welcome: screen(() => require('../screens/auth/WelcomeScreen')),
  Code: screen(() => require('../screens/auth/CodeScreen')),
  Dormant: screen(() => require('../screens/auth/DormantScreen')),
  Password: screen(() => require('../screens/auth/PasswordScreen')),
  ResetPassword,
};

export const NEW_USER_SCREENS = {
  Name: screen(() => require('../screens/auth/NameScreen')),
};

export const MAIN_SCREENS = {
  Tabs: screen(() => require('./Tabs')),
  EventForm: screen(() => require('../screens/main/events/EventFormScreen')),
  Search: screen(() => require('../screens/main/events/SearchScreen')),
  Queue: screen(() => require('../screens/main/QueueScreen')),
  Dashboard: screen(() => require('../screens/main/events/DashboardScreen'), 'record'),
  Team: screen(() => require('../screens/main/events/TeamScreen'), 'record'),
  EventSettings: screen(() => require('../screens/main/events/EventSettingsScreen'), 'manageEvent'),
  Record: screen(() => require('../screens/main/contributions/RecordScreen'), 'record'),
  Receipt: screen(() => require('../screens/main/contributions/ReceiptScreen')),
  Contributions: screen(
    () => require('../screens/main/contributions/ContributionsScreen'),
    'record',
  ),
  Conflicts: screen(() => require('../screens/main/contributions/ConflictsScreen')),
  Announce: screen(() => require('../screens/main/contributions/AnnounceScreen'), 'record'),
  PaperBook: screen(() => require('../screens/main/contributions/PaperBookScreen'), 'record'),
  List: screen(() => require('../screens/main/contributions/ListScreen'), 'keepAccounts'),
  Pledges: screen(() => require('../screens/main/pledges/PledgesScreen'), 'keepAccounts'),
  LevyForm: screen(() => require('../screens/main/pledges/LevyFormScreen'), 'keepAccounts'),
  PledgeForm: screen(() => require('../screens/main/pledges/PledgeFormScreen'), 'record'),
  Unsent: screen(() => require('../screens/main/contributions/UnsentScreen'), 'record'),
  Attention: screen(() => require('../screens/main/events/AttentionScreen'), 'readAll'),
  Accounts: screen(() => require('../screens/main/accounts/AccountsScreen'), 'keepAccounts'),
  Movements: screen(() => require('../screens/main/accounts/MovementsScreen')),
  MoveForm: screen(() => require('../screens/main/accounts/MoveFormScreen'), 'keepAccounts'),
  ChangeForm: screen(() => require('../screens/main/accounts/ChangeFormScreen'), 'keepAccounts'),
  PaymentForm: screen(() => require('../screens/main/accounts/PaymentFormScreen'), 'keepAccounts'),
  PriceForm: screen(() => require('../screens/main/accounts/PriceFormScreen'), 'keepAccounts'),
  StatePocket: screen(() => require('../screens/main/accounts/StatePocketScreen'), 'keepAccounts'),
  Settle: screen(() => require('../screens/main/accounts/SettleScreen'), 'keepAccounts'),
  SharesForm: screen(() => require('../screens/main/accounts/SharesFormScreen'), 'keepAccounts'),
  Expenses: screen(() => require('../screens/main/accounts/ExpensesScreen'), 'keepAccounts'),
  ExpenseForm: screen(() => require('../screens/main/accounts/ExpenseFormScreen'), 'keepAccounts'),
  Thanks: screen(() => require('../screens/main/accounts/ThanksScreen'), 'thank'),
  ChangePassword: screen(() => require('../screens/main/profile/ChangePasswordScreen')),
  ResetPassword,
  Phones: screen(() => require('../screens/main/profile/PhonesScreen')),
  Printer: screen(() => require('../screens/main/profile/PrinterScreen')),
  DeleteAccount: screen(() => require('../screens/main/profile/DeleteAccountScreen')),
};
