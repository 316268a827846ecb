import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {listEnabledPunchTypes} from '@kiosk/punchFlow';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {KioskScreen} from '../common/KioskScreen';
import {ChoiceRow} from './ChoiceRow';
import {MissedPunchActions} from './MissedPunchActions';
import {MissedPunchMessage} from './MissedPunchMessage';
import {TimeEntry} from './TimeEntry';
import {useMissedPunchForm} from './useMissedPunchForm';
import {useMissedPunchLayout} from './useMissedPunchLayout';

/** Takes a punch that the associate reports, or the clock-out that they forgot. */
export function MissedPunchScreen({
  associate,
  catalog,
  findScheduledJobId,
  isClockOutForgotten,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const {hasTwoPanes, isTablet, isCompact} = useMissedPunchLayout();
  const {actions} = useKiosk();
  const {status, lastPunchTime, lastPunchType} = associate;
  const types = isClockOutForgotten
    ? ['out']
    : listEnabledPunchTypes(status, catalog.settings);
  const form = useMissedPunchForm({
    types,
    lastPunchTime,
    onSubmit: (type, reportedTime) =>
      actions.startPunch(type, {
        reportedTime,
        scheduledJobId: findScheduledJobId(Date.parse(reportedTime)),
      }),
  });
  const lastPunch = lastPunchTime && {
    type: t(`punchTypes.${lastPunchType}`),
    time: formatters.formatDateTime(lastPunchTime),
  };
  const errorMessage =
    form.error &&
    t(`kiosk.missed.errors.${form.error}`, {time: lastPunch?.time});

  const isFooterInPane = isCompact && hasTwoPanes;
  const footer = (
    <MissedPunchActions
      isClockOutForgotten={isClockOutForgotten}
      errorMessage={errorMessage}
      onSubmit={form.submitForm}
      style={isFooterInPane && styles.paneFooter}
    />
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
      footer={!isFooterInPane && footer}>
      <View
        style={[
          styles.form,
          isCompact && styles.compact,
          hasTwoPanes && styles.twoPanes,
        ]}>
        <View
          style={[
            styles.choices,
            isCompact && styles.compact,
            isTablet && styles.tabletChoices,
            hasTwoPanes && styles.pane,
          ]}>
          <MissedPunchMessage
            lastPunch={lastPunch}
            isClockOutForgotten={isClockOutForgotten}
            errorMessage={errorMessage}
          />
          {!isClockOutForgotten && (
            <ChoiceRow
              label={t('kiosk.missed.type')}
              options={types.map(value => ({
                value,
                label: t(`punchTypes.${value}`),
              }))}
              value={form.type}
              onChange={form.setType}
            />
          )}
          <ChoiceRow
            label={t('kiosk.missed.date')}
            options={form.dates.map(value => ({
              value,
              label:
                value === form.today
                  ? t('kiosk.today')
                  : formatters.formatDate(value),
            }))}
            value={form.date}
            onChange={form.setDate}
          />
          {isFooterInPane && footer}
        </View>
        <TimeEntry
          {...form.timeProps}
          hasError={Boolean(form.error)}
          style={hasTwoPanes && styles.pane}
        />
      </View>
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  form: {flexGrow: 1, gap: SPACING.lg},
  twoPanes: {flexDirection: 'row', gap: SPACING.xxxl},
  compact: {gap: SPACING.sm},
  pane: {flex: 1},
  paneFooter: {marginTop: 'auto'},
  choices: {gap: SPACING.md},
  tabletChoices: {gap: SPACING.xl},
}));
