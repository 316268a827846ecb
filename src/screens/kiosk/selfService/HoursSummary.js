import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatWorkedTime} from '../common/formatWorkedTime';
import {Statistic} from '../common/Statistic';
import {useKioskLayout} from '../common/useKioskLayout';

/** The pay period's total, above its parts. */
export function HoursSummary({totals, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet} = useKioskLayout();
  const {regularSeconds, overtimeSeconds, doubleTimeSeconds} = totals;
  const secondsByCategory = {
    regular: regularSeconds,
    overtime: overtimeSeconds,
    ...(doubleTimeSeconds > 0 && {doubleTime: doubleTimeSeconds}),
  };
  return (
    <Card style={[isTablet && styles.tabletCard, style]}>
      <Statistic
        label={t('kiosk.hours.total')}
        value={formatWorkedTime(
          t,
          regularSeconds + overtimeSeconds + doubleTimeSeconds,
        )}
        variant={isTablet ? 'display' : 'largeTitle'}
        color="primaryText"
      />
      <View style={styles.divider} />
      <Row isWrapping gap={SPACING.xxl}>
        {Object.entries(secondsByCategory).map(([category, seconds]) => (
          <Statistic
            key={category}
            label={t(`kiosk.hours.${category}`)}
            value={formatWorkedTime(t, seconds)}
            variant={isTablet ? 'title' : 'heading'}
          />
        ))}
      </Row>
      <AppText variant={isTablet ? 'body' : 'caption'} color="secondaryText">
        {t('kiosk.hours.note')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  tabletCard: {padding: SPACING.sm},
  divider: {height: 1, backgroundColor: colors.border},
}));
