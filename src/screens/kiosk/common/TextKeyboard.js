import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SIZES, SPACING} from '@constants/theme';
import {Keypad} from './Keypad';
import {useKioskLayout} from './useKioskLayout';

const LETTER_ROWS = ['qwertyuiop', 'asdfghjklñ', 'zxcvbnm,.'];
const SYMBOL_ROWS = ['1234567890', "-/:()$&@'#", 'áéíóúü¿?!'];
const SENTENCE_START_PATTERN = /(^|[.?!] )¿?$/;

/** An on-screen keyboard that capitalizes each sentence. */
export function TextKeyboard({value, onChange, maxLength}) {
  const {t} = useTranslation();
  const {isSpacious} = useKioskLayout();
  const [hasSymbols, setHasSymbols] = useState(false);
  const [isShifted, setIsShifted] = useState(false);
  const isUpperCase = SENTENCE_START_PATTERN.test(value) !== isShifted;
  const [firstRow, secondRow, thirdRow] = (
    hasSymbols ? SYMBOL_ROWS : LETTER_ROWS
  ).map(row => [...(isUpperCase ? row.toUpperCase() : row)]);

  function appendText(text) {
    setIsShifted(false);
    onChange((value + text).slice(0, maxLength));
  }

  const rows = [
    firstRow,
    secondRow,
    [
      {
        label: t('kiosk.keys.shift'),
        icon: 'apple-keyboard-shift',
        isPrimary: isUpperCase,
        onPress: () => setIsShifted(!isShifted),
      },
      ...thirdRow,
    ],
    [
      {
        label: hasSymbols ? 'ABC' : '123',
        widthFactor: 2,
        onPress: () => setHasSymbols(!hasSymbols),
      },
      {
        label: t('kiosk.keys.space'),
        widthFactor: 6,
        onPress: () => appendText(' '),
      },
      {
        label: t('kiosk.keys.backspace'),
        icon: 'backspace-outline',
        widthFactor: 2,
        onPress: () => onChange(value.slice(0, -1)),
      },
    ],
  ];
  const keyHeight = isSpacious ? SIZES.kioskTarget : SIZES.control;
  return (
    <Keypad
      isOutlined
      rows={rows}
      onCharacter={appendText}
      gap={isSpacious ? SPACING.sm : SPACING.xs}
      minKeyHeight={keyHeight}
      maxKeyHeight={keyHeight}
      fontSize={isSpacious ? 24 : 20}
    />
  );
}
