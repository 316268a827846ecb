import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {useKiosk} from '@providers/KioskProvider';
import {joinDetails} from '@utils/joinDetails';
import {formatWorkedTime} from '../common/formatWorkedTime';
import {KioskScreen} from '../common/KioskScreen';
import {Statistic} from '../common/Statistic';
import {useKioskLayout} from '../common/useKioskLayout';
import {DayColumns} from './DayColumns';
import {ResourceContent} from './ResourceContent';

export function HoursScreen({associate, hours}) {
  const {t} = useTranslation();
  const {getLocalDate, formatDateRange} = useFormatters();
  const {isTablet} = useKioskLayout();
  const today = getLocalDate(useKiosk().runtime.clock.getTime());
  const period =
    hours.data && formatDateRange(hours.data.rangeStart, hours.data.rangeEnd);

  function renderHours({
    regularSeconds,
    overtimeSeconds,
    doubleTimeSeconds,
    dailyTotals,
  }) {
    const totals = [
      ['total', regularSeconds + overtimeSeconds + doubleTimeSeconds],
      ['regular', regularSeconds],
      ['overtime', overtimeSeconds],
      doubleTimeSeconds > 0 && ['doubleTime', doubleTimeSeconds],
    ].filter(Boolean);
    const secondsByDate = new Map(
      dailyTotals.map(day => [day.date, day.workedSeconds]),
    );
    return (
      <>
        <Card>
          <Row isWrapping gap={isTablet ? SPACING.xxxl : SPACING.xl}>
            {totals.map(([key, seconds]) => (
              <Statistic
                key={key}
                label={t(`kiosk.hours.${key}`)}
                value={formatWorkedTime(t, seconds)}
                variant={isTablet ? 'largeTitle' : 'heading'}
              />
            ))}
          </Row>
        </Card>
        <DayColumns
          dates={[...secondsByDate.keys()]}
          today={today}
          renderDay={date => (
            <AppText
              variant={isTablet ? 'kioskLabel' : 'bodyStrong'}
              color={secondsByDate.get(date) > 0 ? 'text' : 'secondaryText'}>
              {secondsByDate.get(date) > 0
                ? formatWorkedTime(t, secondsByDate.get(date))
                : '–'}
            </AppText>
          )}
        />
        <AppText color="secondaryText">{t('kiosk.hours.note')}</AppText>
      </>
    );
  }

  return (
    <KioskScreen
      title={t('kiosk.hours.title')}
      subtitle={joinDetails([associate.displayName, period])}>
      <ResourceContent resource={hours}>{renderHours}</ResourceContent>
    </KioskScreen>
  );
}
