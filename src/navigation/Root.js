// Starts the app, and decides what may be drawn: nothing of the books shows while they are locked.

import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { useOnceTrue } from '../hooks/useOnceTrue';
import UnlockScreen from '../screens/auth/UnlockScreen';
import { keepRunning } from '../store/running';
import { selectCovered } from '../store/session/lock';
import { selectProfile, selectUid } from '../store/session/slice';
import { start } from '../store/session/start';
import RootStack from './RootStack';
import { MAIN_SCREENS, NEW_USER_SCREENS, SIGN_IN_SCREENS } from './screens';

/** Hides its children, dialogs included, without unmounting them: a half-typed entry survives. */
function LockGate({ children }) {
  const covered = useSelector(selectCovered);
  const opened = useOnceTrue(!covered);
  return (
    <>
      <View
        collapsable={false}
        style={covered ? styles.hidden : styles.shown}
        aria-hidden={covered}
      >
        <Portal.Host>{opened ? children : null}</Portal.Host>
      </View>
      {covered ? <UnlockScreen /> : null}
    </>
  );
}

export default function Root() {
  const dispatch = useDispatch();
  const { showBoundary } = useErrorBoundary();
  const started = useSelector((state) => state.session.started);
  const uid = useSelector(selectUid);
  const hasName = useSelector((state) => Boolean(selectProfile(state)?.displayName));

  useEffect(() => {
    dispatch(start()).catch(showBoundary);
    return dispatch(keepRunning());
  }, [dispatch, showBoundary]);

  if (!started) return null;
  if (!uid) return <RootStack screens={SIGN_IN_SCREENS} />;
  return (
    <LockGate key={`${uid} ${hasName}`}>
      <RootStack screens={hasName ? MAIN_SCREENS : NEW_USER_SCREENS} />
    </LockGate>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // On a phone, `display: none` throws the native views away, with their cursor and scrolling.
  hidden: Platform.select({
    native: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
