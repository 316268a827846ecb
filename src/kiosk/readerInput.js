// A card reader is a keyboard: it types the card's text and then Enter.

export const MAX_BADGE_LENGTH = 32;

const MIN_READER_LENGTH = 3;
// Readers type at 10 to 50 ms a character; people need more than 100 ms.
const MAX_READER_INTERVAL_MS = 80;
// Text that waited longer for its next keystroke is a stray key or a partial read.
export const KEYSTROKE_TIMEOUT_MS = 3000;

// Control characters, white space, and the start and end sentinels that readers add.
const FRAMING = '[\\x00-\\x20\\x7f*;?%#+=~^$]+';
const FRAMING_PATTERN = new RegExp(`^${FRAMING}|${FRAMING}$`, 'g');

export function stripReaderFraming(text) {
  return text.replace(FRAMING_PATTERN, '');
}

/**
 * @param {{rawText: string, method: 'hid' | 'badge'}} read
 * @returns {{outcome: 'ignored' | 'unreadable'} | {outcome: 'badge', badgeId: string}}
 */
export function parseReaderInput({rawText, method}) {
  const badgeId = stripReaderFraming(rawText);
  const minLength = method === 'hid' ? MIN_READER_LENGTH : 1;
  if (badgeId.length < minLength || badgeId.length > MAX_BADGE_LENGTH) {
    return {outcome: 'ignored'};
  }
  return /^[A-Za-z0-9]+$/.test(badgeId)
    ? {outcome: 'badge', badgeId}
    : {outcome: 'unreadable'};
}

/**
 * Splits the text of an uncontrolled TextInput into reads. The input's clear()
 * is dropped if the next read has already begun, so the buffer remembers the
 * prefix that it has consumed. Each `time` is the native event's timeStamp,
 * because a busy JavaScript thread delivers keystrokes late.
 */
export function createReaderBuffer() {
  let consumedText = '';
  let currentText = '';
  let firstKeyTime = null;
  let lastKeyTime = null;

  function consumeText() {
    consumedText = currentText;
    firstKeyTime = null;
  }

  function discardStaleText(time) {
    if (firstKeyTime !== null && time - lastKeyTime > KEYSTROKE_TIMEOUT_MS) {
      consumeText();
    }
  }

  /** Takes the input's whole text, and returns the part not yet consumed. */
  function updateText(text, time) {
    discardStaleText(time);
    if (text.length <= consumedText.length || !text.startsWith(consumedText)) {
      consumedText = '';
    }
    currentText = text;
    firstKeyTime ??= time;
    lastKeyTime = time;
    return text.slice(consumedText.length);
  }

  /** Takes the input's whole text when Enter arrives, and returns the read. */
  function submitText(text, time) {
    discardStaleText(time);
    if (text !== currentText && text !== '') {
      updateText(text, time);
    }
    const rawText = text.slice(consumedText.length);
    const durationMs = time - (firstKeyTime ?? time);
    const isBurst = durationMs <= rawText.length * MAX_READER_INTERVAL_MS;
    consumeText();
    return {rawText, method: isBurst ? 'hid' : 'badge'};
  }

  return {updateText, submitText};
}
