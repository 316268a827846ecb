import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SCHEDULE_DAY_COUNT} from '@api/kiosk';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {isOvernightShift} from '@kiosk/shifts';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {addDays} from '@utils/formatters';
import {joinDetails} from '@utils/joinDetails';
import {findJobName} from '../common/findJobName';
import {KioskMessage} from '../common/KioskMessage';
import {KioskScreen} from '../common/KioskScreen';
import {useKioskLayout} from '../common/useKioskLayout';
import {DayColumns} from './DayColumns';
import {EmailButton} from './EmailButton';
import {ResourceContent} from './ResourceContent';
import {useAssociateEmail} from './useAssociateEmail';

export function ScheduleScreen({associate, catalog, schedule}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {getLocalDate, formatShiftTimes} = useFormatters();
  const {isTablet} = useKioskLayout();
  const emailRequest = useAssociateEmail(associate, 'schedule');
  const today = getLocalDate(useKiosk().runtime.clock.getTime());
  const variant = isTablet ? 'kioskLabel' : 'bodyStrong';
  const dates = Array.from({length: SCHEDULE_DAY_COUNT}, (_, index) =>
    addDays(today, index),
  );

  function renderShift(shift) {
    const isOvernight = isOvernightShift(shift);
    const caption = joinDetails([
      findJobName(catalog, shift.jobId),
      isOvernight && t('kiosk.schedule.overnight'),
    ]);
    return (
      <View key={shift.id} style={styles.shift}>
        <Row gap={SPACING.sm}>
          {isOvernight && <Icon name="weather-night" size={18} color="info" />}
          <AppText variant={variant} style={styles.rightAligned}>
            {formatShiftTimes(shift)}
          </AppText>
        </Row>
        {Boolean(caption) && (
          <AppText
            variant={isTablet ? 'body' : 'caption'}
            color="secondaryText"
            numberOfLines={2}
            style={styles.rightAligned}>
            {caption}
          </AppText>
        )}
      </View>
    );
  }

  function renderDay(date) {
    const shifts = schedule.data.items.filter(shift => shift.date === date);
    // An old cached schedule says nothing about the days past its range.
    const isKnown =
      date < addDays(getLocalDate(schedule.updatedAt), SCHEDULE_DAY_COUNT);
    return shifts.length > 0 ? (
      shifts.map(renderShift)
    ) : (
      <AppText color="secondaryText">
        {t(isKnown ? 'kiosk.schedule.dayOff' : 'kiosk.schedule.unknownDay')}
      </AppText>
    );
  }

  return (
    <KioskScreen
      title={t('kiosk.schedule.title')}
      subtitle={t('kiosk.schedule.subtitle', {name: associate.displayName})}
      footer={
        catalog.settings.scheduleEmailEnabled && (
          <EmailButton request={emailRequest} />
        )
      }>
      <ResourceContent resource={schedule}>
        {({items}) =>
          items.length > 0 || schedule.isStale ? (
            <DayColumns dates={dates} today={today} renderDay={renderDay} />
          ) : (
            <KioskMessage
              icon="calendar-blank-outline"
              title={t('kiosk.schedule.empty.title')}
              message={t('kiosk.schedule.empty.message')}
            />
          )
        }
      </ResourceContent>
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  rightAligned: {flexShrink: 1, textAlign: 'right'},
  shift: {maxWidth: '100%', alignItems: 'flex-end'},
}));
