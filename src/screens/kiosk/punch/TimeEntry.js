import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {FONTS, SIZES, SPACING} from '@constants/theme';
import {splitTimeDigits} from '@kiosk/missedPunch';
import {createStyleHook} from '@providers/ThemeProvider';
import {BackspaceButton} from '../common/BackspaceButton';
import {EntryDisplay} from '../common/EntryDisplay';
import {DIGIT_ROWS, Keypad} from '../common/Keypad';
import {useMissedPunchLayout} from './useMissedPunchLayout';

const MAX_DIGIT_COUNT = 4;

/** A time typed on a keypad. It starts empty, so that the product never suggests a time. */
export function TimeEntry({
  value,
  onChange,
  isTwelveHourClock,
  hasError,
  style,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact, hasHeadings} = useMissedPunchLayout();
  const {digits, meridiem} = value;
  const {hourText, minuteText} = splitTimeDigits(digits);
  const suffix = meridiem ? ` ${meridiem.toUpperCase()}` : '';
  const [amKey, pmKey] = ['am', 'pm'].map(name => ({
    label: name.toUpperCase(),
    isPrimary: name === meridiem,
    onPress: () => onChange({digits, meridiem: name}),
  }));
  return (
    <View style={[styles.entry, style]}>
      {hasHeadings && (
        <AppText variant="heading">{t('kiosk.missed.time')}</AppText>
      )}
      <EntryDisplay
        value={digits && `${hourText}:${minuteText}${suffix}`}
        placeholder={t('kiosk.missed.timePlaceholder')}
        hasError={hasError}
        valueStyle={styles.time}
        trailing={
          <BackspaceButton
            onPress={() => onChange({meridiem, digits: digits.slice(0, -1)})}
          />
        }
      />
      <Keypad
        isOutlined
        gap={isCompact ? SPACING.xs : SPACING.sm}
        minKeyHeight={SIZES.kioskTarget}
        rows={[...DIGIT_ROWS, isTwelveHourClock ? [amKey, '0', pmKey] : ['0']]}
        onCharacter={digit =>
          onChange({
            meridiem,
            digits: (digits + digit).slice(0, MAX_DIGIT_COUNT),
          })
        }
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  entry: {flexGrow: 1, gap: SPACING.sm},
  time: {fontFamily: FONTS.medium, fontSize: 32, lineHeight: 48},
}));
