import {createContext, useContext, useState} from 'react';
import {useTimeout} from '@hooks/useTimeout';
import {KEYSTROKE_TIMEOUT_MS} from '@kiosk/readerInput';
import {ReaderInput} from '../common/ReaderInput';

const TypedTextContext = createContext('');

/** Returns what has been typed on a hardware keyboard and not yet submitted. */
export function useTypedText() {
  return useContext(TypedTextContext);
}

/** Keeps one reader input mounted across the kiosk's screens. */
export function ReaderProvider({onRead, children}) {
  const [typedText, setTypedText] = useState('');
  useTimeout(
    typedText ? KEYSTROKE_TIMEOUT_MS : null,
    () => setTypedText(''),
    typedText,
  );
  return (
    <TypedTextContext value={typedText}>
      <ReaderInput onRead={onRead} onTyping={setTypedText} />
      {children}
    </TypedTextContext>
  );
}
