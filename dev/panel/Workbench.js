// Frames the app at a phone's size, with the stand-ins' panel beside it if the window has room.

import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { desk } from '../standIns/desk';
import Panel from './Panel';
import './workbench.css';

const ROOM_FOR_PANEL = 780;

function StandIns({ wide }) {
  const state = useSyncExternalStore(desk.subscribe, () => desk.state);
  const { prompt } = state;
  return (
    <>
      {wide ? <Panel state={state} /> : null}
      {prompt ? (
        <section className="prompt" aria-label="Stand-in fingerprint sensor">
          <b>{prompt.text}</b>
          <button onClick={() => prompt.resolve(true)}>Touch the sensor</button>
          <button onClick={() => prompt.resolve(false)}>Cancel the prompt</button>
        </section>
      ) : null}
    </>
  );
}

export default function Workbench({ children }) {
  const wide = useWindowDimensions().width >= ROOM_FOR_PANEL;
  return (
    <div className={wide ? 'workbench wide' : 'workbench'}>
      <main className="phone">{children}</main>
      <StandIns wide={wide} />
    </div>
  );
}
