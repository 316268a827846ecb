import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatHoursMinutes} from '@utils/durations';

export const PAY_COLORS = {
  workedSeconds: 'text',
  regularSeconds: 'text',
  overtimeSeconds: 'warning',
  doubleTimeSeconds: 'danger',
};

/** Total, regular and overtime hours, and double time if there is any. */
export function PayTotals({totals}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const names = Object.keys(PAY_COLORS).filter(
    name => name !== 'doubleTimeSeconds' || totals[name] > 0,
  );
  const isCompact = names.length > 3 || totals.workedSeconds >= 1000 * 3600;
  return (
    <Row isWrapping gap={SPACING.md}>
      {names.map(name => (
        <View key={name} accessible style={styles.figure}>
          <AppText variant="caption" color="secondaryText">
            {t(`timecards.hours.${name}`)}
          </AppText>
          <AppText
            variant={isCompact ? 'title' : 'largeTitle'}
            color={totals[name] > 0 ? PAY_COLORS[name] : 'secondaryText'}>
            {formatHoursMinutes(totals[name])}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(() => ({figure: {flexGrow: 1}}));
