// Reads ESC/POS bytes as a printer would, and refuses any that it does not know.

const [LF, ESC, FS, GS] = [0x0a, 0x1b, 0x1c, 0x1d];
const PLAIN = { bold: false, width: 1, height: 1, invert: false, align: 'left' };
const SWITCH = [false, true];
const SIZES = [1, 2, 3, 4, 5, 6, 7, 8];

// The QR functions, after their length: model 2, dot size, error level; then store, and print.
const QR_SETTING = /^1(A2\x00|C[\x01-\x10]|E[0-3])$/;
const QR_STORE = '1P0';
const QR_PRINT = '1Q0';

/**
 * @param {Uint8Array | number[]} bytes
 * @returns lines as `{ text, bold, width, height, invert, align }`, and `{ qr }` and
 *   `{ cut: true }` blocks. `text` keeps its spaces; `align` is `left`, `center` or `right`.
 */
export function decodeSlip(bytes) {
  const slip = [];
  let at = 0;
  let style = PLAIN;
  let line = null;
  let storedQr = null;

  function check(holds, fault) {
    if (!holds) throw new Error(`Cannot print: ${fault} at byte ${at - 1}`);
  }
  function next() {
    check(at < bytes.length, 'unfinished command');
    return bytes[at++];
  }
  function oneOf(choices, index = next()) {
    check(index in choices, 'unknown setting');
    return choices[index];
  }
  function restyle(change) {
    style = { ...style, ...change };
  }
  const atLineStart = (command) => () => {
    check(!line, 'command in the middle of a line');
    command();
  };

  function resize() {
    const size = next();
    restyle({ width: oneOf(SIZES, size >> 4), height: oneOf(SIZES, size & 0x0f) });
  }

  function qrFunction() {
    check(String.fromCharCode(next()) === 'k', 'unknown command');
    const body = String.fromCharCode(...Array.from({ length: next() + next() * 256 }, next));
    if (body.startsWith(QR_STORE)) storedQr = body.slice(QR_STORE.length);
    else if (body === QR_PRINT && storedQr) slip.push({ qr: storedQr });
    else check(QR_SETTING.test(body), 'unknown QR function');
  }

  const commands = {
    [ESC]: {
      '@': atLineStart(() => restyle(PLAIN)),
      E: () => restyle({ bold: oneOf(SWITCH) }),
      M: () => oneOf(['font A']),
      a: atLineStart(() => restyle({ align: oneOf(['left', 'center', 'right']) })),
      t: () => oneOf(['code page 437']),
    },
    // Leaves the two-byte mode in which printers made for China start.
    [FS]: { '.': () => {} },
    [GS]: {
      '!': resize,
      '(': atLineStart(qrFunction),
      B: () => restyle({ invert: oneOf(SWITCH) }),
      V: atLineStart(() => {
        oneOf(['full', 'partial']);
        slip.push({ cut: true });
      }),
    },
  };

  while (at < bytes.length) {
    const byte = next();
    if (byte in commands) {
      const command = commands[byte][String.fromCharCode(next())];
      check(command, 'unknown command');
      command();
    } else if (byte === LF) {
      slip.push({ text: line?.text ?? '', ...(line?.style ?? style) });
      line = null;
    } else {
      check(byte >= 0x20 && byte <= 0x7e, 'unknown character');
      line ??= { text: '', style };
      check(line.style === style, 'two styles in one line');
      line.text += String.fromCharCode(byte);
    }
  }
  check(!line, 'unfinished line');
  return slip;
}
