import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {listEnabledPunchTypes} from '@kiosk/punchFlow';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {KioskBanner} from '../common/KioskBanner';
import {KioskScreen} from '../common/KioskScreen';
import {RowButton} from '../common/RowButton';
import {useKioskLayout} from '../common/useKioskLayout';
import {ChoiceRow} from './ChoiceRow';
import {TimeEntry} from './TimeEntry';
import {useMissedPunchForm} from './useMissedPunchForm';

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
  const {hasTwoPanes, isTablet, gap} = useKioskLayout();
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

  const submitProps = {
    label: t('kiosk.missed.submit'),
    onPress: form.submitForm,
  };
  const footer = (
    <>
      {form.error && (
        <KioskBanner
          tone="danger"
          message={t(`kiosk.missed.errors.${form.error}`, {
            time: lastPunch?.time,
          })}
        />
      )}
      {isClockOutForgotten && (
        <Row gap={gap}>
          {['abandoned', 'continued'].map(choice => (
            <RowButton
              key={choice}
              size={isTablet ? 'large' : 'small'}
              variant="secondary"
              label={t(`kiosk.missed.choices.${choice}`)}
              onPress={() => actions.setExpiredShiftChoice(choice)}
            />
          ))}
          {hasTwoPanes && <RowButton {...submitProps} />}
        </Row>
      )}
      {!(isClockOutForgotten && hasTwoPanes) && (
        <Button size="large" {...submitProps} />
      )}
    </>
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
      footer={footer}>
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
  pane: {flex: 1},
  choices: {gap: SPACING.md},
  tabletChoices: {gap: SPACING.xl},
}));
