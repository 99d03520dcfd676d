// Draws the bytes that the printer was sent, as paper.

import { toByteArray } from 'base64-js';
import QRCode from 'react-native-qrcode-svg';
import { decodeSlip } from '../standIns/decodeSlip';

function Block({ qr, cut, text, bold, width, height, invert, align }) {
  if (cut) return <hr />;
  if (qr) {
    return (
      <a href={qr} target="_blank" rel="noreferrer" aria-label="Open the slip's link">
        <QRCode value={qr} size={130} quietZone={8} />
      </a>
    );
  }
  const look = {
    fontSize: `${width}em`,
    fontWeight: bold ? 700 : 400,
    lineHeight: (1.2 * height) / width,
    transform: `scaleY(${height / width})`,
    ...(invert && { background: '#000', color: '#fff' }),
  };
  return (
    <div style={{ textAlign: align }}>
      <span style={look}>{text || ' '}</span>
    </div>
  );
}

export default function Slip({ base64 }) {
  return (
    <figure className="slip">
      {decodeSlip(toByteArray(base64)).map((block, at) => (
        <Block key={at} {...block} />
      ))}
    </figure>
  );
}
