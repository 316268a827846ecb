import {useEffect, useRef, useState} from 'react';
import {TextInput} from 'react-native';
import {createReaderBuffer} from '@kiosk/readerInput';
import {createStyleHook} from '@providers/ThemeProvider';

// A focus request can be refused while a system dialog is open.
const FOCUS_CHECK_INTERVAL_MS = 1000;

/**
 * An invisible input that keeps the focus, so that a reader's keystrokes never
 * press a button. It is uncontrolled because a controlled input drops keys at a
 * reader's speed.
 */
export function ReaderInput({onRead, onTyping}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const [buffer] = useState(createReaderBuffer);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!inputRef.current.isFocused()) {
        inputRef.current.focus();
      }
    }, FOCUS_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function handleChange({nativeEvent, timeStamp}) {
    const pendingText = buffer.updateText(nativeEvent.text, timeStamp);
    onTyping?.(pendingText);
  }

  function handleSubmit({nativeEvent, timeStamp}) {
    const read = buffer.submitText(nativeEvent.text, timeStamp);
    inputRef.current.clear();
    onTyping?.('');
    onRead(read);
  }

  return (
    <TextInput
      ref={inputRef}
      testID="reader-input"
      aria-hidden
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      disableKeyboardShortcuts
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChange={handleChange}
      onSubmitEditing={handleSubmit}
      onBlur={() => inputRef.current?.focus()}
      style={styles.input}
    />
  );
}

const useStyles = createStyleHook(() => ({
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0,
  },
}));
