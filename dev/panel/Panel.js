// Shows what the stand-ins were handed, and sets how they behave.

import { useEffect, useState } from 'react';
import { formatPhone } from '../../functions/domain/phone';
import { FUNCTIONS_URL } from '../addresses';
import people from '../backend/samplePeople.json';
import { desk } from '../standIns/desk';
import Slip from './Slip';

const SWITCHES = {
  enrolled: 'Fingerprint enrolled',
  bluetoothAllowed: 'Bluetooth allowed',
  bluetoothOn: 'Bluetooth on',
  printerOn: 'Printer on',
};

function useMessages() {
  const [messages, setMessages] = useState([]);
  useEffect(() => {
    const read = async () =>
      setMessages(await (await fetch(`${FUNCTIONS_URL}/fakeMessages`)).json());
    const timer = setInterval(() => read().catch(() => {}), 1000);
    return () => clearInterval(timer);
  }, []);
  return messages;
}

function openFile({ name, blob }) {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    target: '_blank',
  });
  if (!['text/html', 'image/png'].includes(blob.type)) link.download = name;
  link.click();
}

export default function Panel({ state }) {
  const messages = useMessages();
  return (
    <aside className="panel">
      <h2>Sample funeral</h2>
      {people.map(({ name, phone, role }) => (
        <div key={phone}>
          <b>{phone}</b> {name}, {role}
        </div>
      ))}
      <h2>Text messages</h2>
      {messages.length ? null : 'Sign-in codes and SMS receipts appear here.'}
      {messages.map(({ to, sender, text }, at) => (
        <p key={at}>
          <b>
            {sender} to {formatPhone(to)}
          </b>
          {text}
        </p>
      ))}
      <h2>The phone</h2>
      {Object.entries(SWITCHES).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={state[name]}
            onChange={() => desk.set({ [name]: !state[name] })}
          />{' '}
          {label}
        </label>
      ))}
      <textarea
        placeholder="The phone's clipboard"
        value={state.copied}
        onChange={({ target }) => desk.set({ copied: target.value })}
      />
      {state.screenHidden ? <div>Hidden from the app switcher</div> : null}
      {state.backgroundTask ? (
        <button onClick={state.backgroundTask}>Run the background task</button>
      ) : null}
      {state.notifications.map(({ id, body, open }) => (
        <button key={id} onClick={open}>
          Notification: {body}
        </button>
      ))}
      {state.files.map((file, at) => (
        <button key={at} onClick={() => openFile(file)}>
          Shared: {file.name}
        </button>
      ))}
      {state.slips.length ? <Slip base64={state.slips[0]} /> : null}
    </aside>
  );
}
