import {useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {
  findReportedTimeError,
  listReportableDates,
  parseTimeDigits,
} from '@kiosk/missedPunch';
import {listAllowedPunchTypes} from '@kiosk/transitions';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {KioskScreen} from '../common/KioskScreen';
import {useKioskLayout} from '../common/useKioskLayout';
import {ChoiceRow} from './ChoiceRow';
import {TimeEntry} from './TimeEntry';

/** Takes a punch that the associate reports, or the clock-out that they forgot. */
export function MissedPunchScreen({
  associate,
  catalog,
  shift,
  isClockOutForgotten,
}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const {hasTwoPanes, isTablet} = useKioskLayout();
  const {runtime, actions} = useKiosk();
  const [chosenType, setChosenType] = useState(null);
  const [chosenDate, setChosenDate] = useState(null);
  const [timeInput, setTimeInput] = useState({digits: '', meridiem: null});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {lastPunchTime, lastPunchType} = associate;
  const time = runtime.clock.getTime();
  const today = formatters.getLocalDate(time);

  const types = isClockOutForgotten
    ? ['out']
    : listAllowedPunchTypes(associate.status).filter(
        type => type !== 'transfer' || catalog.settings.transfersEnabled,
      );
  const type = types.includes(chosenType) ? chosenType : types[0];
  const lastPunchDate = lastPunchTime && formatters.getLocalDate(lastPunchTime);
  const dates = listReportableDates(type, lastPunchDate, today);
  const defaultDate = type === 'in' ? today : lastPunchDate;
  const date = dates.includes(chosenDate) ? chosenDate : defaultDate;
  const isTwelveHourClock = i18n.language === 'en';
  const localTime = parseTimeDigits(
    timeInput.digits,
    timeInput.meridiem,
    isTwelveHourClock,
  );
  const reportedTime = localTime && formatters.getInstant(date, localTime);
  const error = reportedTime
    ? findReportedTimeError(reportedTime, lastPunchTime, time)
    : 'incomplete';
  const lastPunch = lastPunchTime && {
    type: t(`punchTypes.${lastPunchType}`),
    time: formatters.formatDateTime(lastPunchTime),
  };

  function submitPunch() {
    setIsSubmitted(true);
    if (!error) {
      actions.startPunch(type, {reportedTime, scheduledJobId: shift?.jobId});
    }
  }

  const alternatives =
    isClockOutForgotten &&
    ['abandoned', 'continued'].map(choice => (
      <Button
        key={choice}
        size="large"
        variant="secondary"
        label={t(`kiosk.missed.choices.${choice}`)}
        onPress={() => actions.setExpiredShiftChoice(choice)}
      />
    ));
  const alternativeList = (
    <View style={styles.alternatives}>{alternatives}</View>
  );

  return (
    <KioskScreen
      title={t(
        isClockOutForgotten
          ? 'kiosk.missed.forgottenTitle'
          : 'kiosk.missed.title',
      )}
      subtitle={associate.displayName}
      exitLabel={t('common.cancel')}
      footer={
        <>
          {isSubmitted && error && (
            <Banner
              tone="danger"
              variant="kioskLabel"
              message={t(`kiosk.missed.errors.${error}`, {
                time: lastPunch?.time,
              })}
            />
          )}
          <Button
            size="large"
            label={t('kiosk.missed.submit')}
            onPress={submitPunch}
          />
        </>
      }>
      <View style={[styles.form, hasTwoPanes && styles.twoPanes]}>
        <View
          style={[
            styles.choices,
            isTablet && styles.tabletChoices,
            hasTwoPanes && styles.pane,
          ]}>
          <Banner
            tone={isClockOutForgotten ? 'warning' : 'info'}
            variant={isTablet ? 'kioskBody' : 'caption'}
            message={[
              lastPunch && t('kiosk.missed.lastPunch', lastPunch),
              t(
                isClockOutForgotten
                  ? 'kiosk.missed.forgottenMessage'
                  : 'kiosk.missed.message',
              ),
            ]
              .filter(Boolean)
              .join('\n')}
          />
          {!isClockOutForgotten && (
            <ChoiceRow
              label={t('kiosk.missed.type')}
              options={types.map(value => ({
                value,
                label: t(`punchTypes.${value}`),
              }))}
              value={type}
              onChange={setChosenType}
            />
          )}
          <ChoiceRow
            label={t('kiosk.missed.date')}
            options={dates.map(value => ({
              value,
              label:
                value === today
                  ? t('kiosk.today')
                  : formatters.formatDate(value),
            }))}
            value={date}
            onChange={setChosenDate}
          />
          {hasTwoPanes && alternativeList}
        </View>
        <TimeEntry
          value={timeInput}
          onChange={setTimeInput}
          isTwelveHourClock={isTwelveHourClock}
          hasError={isSubmitted && Boolean(error)}
          style={hasTwoPanes && styles.pane}
        />
        {!hasTwoPanes && alternatives && alternativeList}
      </View>
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  form: {flexGrow: 1, gap: SPACING.lg},
  twoPanes: {flexDirection: 'row', gap: SPACING.xxxl},
  pane: {flex: 1},
  choices: {gap: SPACING.md},
  tabletChoices: {gap: SPACING.xl},
  alternatives: {flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md},
}));
