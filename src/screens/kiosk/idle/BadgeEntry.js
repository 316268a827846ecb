import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FONTS, SIZES, SPACING} from '@constants/theme';
import {MAX_BADGE_LENGTH} from '@kiosk/readerInput';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {BackspaceButton} from '../common/BackspaceButton';
import {EntryDisplay} from '../common/EntryDisplay';
import {DIGIT_ROWS, Keypad} from '../common/Keypad';
import {useKioskLayout} from '../common/useKioskLayout';
import {useTypedText} from './ReaderProvider';

const LETTER_ROWS = ['ABCDEF', 'GHIJKL', 'MNOPQR', 'STUVWX'].map(row => [
  ...row,
]);
const MAX_LARGE_TEXT_LENGTH = 12;

export function BadgeEntry({onSubmit, isBusy, isCompact}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {isTablet} = useKioskLayout();
  const [badgeId, setBadgeId] = useState('');
  const [hasLetters, setHasLetters] = useState(false);
  const displayedText = useTypedText() || badgeId;

  function submitBadge() {
    if (badgeId) {
      setBadgeId('');
      onSubmit(badgeId);
    }
  }

  const keyGap = isCompact ? SPACING.xs : SPACING.sm;
  const widthFactor = hasLetters ? 2 : 1;
  const modeKey = {
    label: hasLetters ? '123' : 'ABC',
    widthFactor,
    onPress: () => setHasLetters(!hasLetters),
  };
  const submitKey = {
    label: t('kiosk.continue'),
    icon: 'arrow-right',
    isPrimary: true,
    widthFactor,
    onPress: submitBadge,
  };
  const keypadProps = hasLetters
    ? {
        rows: [...LETTER_ROWS, [modeKey, 'Y', 'Z', submitKey]],
        gap: keyGap,
        minKeyHeight: SIZES.control,
        maxKeyHeight: 74,
        fontSize: 26,
      }
    : {
        rows: [...DIGIT_ROWS, [modeKey, '0', submitKey]],
        gap: isTablet ? SPACING.md : keyGap,
      };

  return (
    <>
      <EntryDisplay
        value={displayedText}
        placeholder={t(isBusy ? 'kiosk.idle.checking' : 'kiosk.idle.badgeId')}
        numberOfLines={2}
        valueStyle={
          displayedText.length <= MAX_LARGE_TEXT_LENGTH && styles.largeText
        }
        leading={isBusy && <ActivityIndicator color={colors.primaryText} />}
        trailing={
          <BackspaceButton onPress={() => setBadgeId(badgeId.slice(0, -1))} />
        }
      />
      <Keypad
        onCharacter={character =>
          setBadgeId(text => (text + character).slice(0, MAX_BADGE_LENGTH))
        }
        {...keypadProps}
      />
    </>
  );
}

const useStyles = createStyleHook(() => ({
  largeText: {
    fontFamily: FONTS.medium,
    fontSize: 32,
    lineHeight: 48,
    letterSpacing: 4,
  },
}));
