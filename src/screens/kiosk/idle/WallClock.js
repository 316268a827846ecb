import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {FONTS, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';

/** `size` is the font size of the digits. */
export function WallClock({siteName, time, size}) {
  const styles = useStyles();
  const {formatTime, formatLongDate} = useFormatters();
  const [digits, meridiem] = formatTime(time).split(/\s/);
  const variant = size > 100 ? 'largeTitle' : 'kioskLabel';
  return (
    <View>
      <AppText
        role="heading"
        variant={variant}
        color="panelAccent"
        numberOfLines={2}
        style={styles.medium}>
        {siteName}
      </AppText>
      <AppText
        variant="display"
        color="panelText"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.digits, {fontSize: size, lineHeight: size * 1.2}]}>
        {digits}
        {meridiem && (
          <AppText
            color="panelSecondaryText"
            allowFontScaling={false}
            style={[
              styles.medium,
              {fontSize: size * 0.28, lineHeight: size * 1.2},
            ]}>
            {` ${meridiem}`}
          </AppText>
        )}
      </AppText>
      <AppText
        variant={variant}
        color="panelSecondaryText"
        style={styles.regular}>
        {formatLongDate(time)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  digits: {marginTop: SPACING.xs},
  medium: {fontFamily: FONTS.medium},
  regular: {fontFamily: FONTS.regular},
}));
