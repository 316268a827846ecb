import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {Button} from '@components/buttons/Button';
import {DetailRow} from '@components/cards/DetailRow';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {Sheet} from '@components/sheets/Sheet';
import {PUNCH_ICONS, PUNCH_TONES} from '@constants/punches';
import {ROUTES} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatHoursMinutes} from '@utils/durations';
import {joinDetails} from '@utils/joinDetails';
import {PayTotals} from './PayTotals';

/** One item of listTimecardDays: its hours, its schedule, and its shifts' punches. */
export function DaySheet({day, associate, canAddPunch, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatLongDate, formatShiftTimes} = useFormatters();

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet
      title={formatLongDate(day.date)}
      onClose={onClose}
      footer={
        canAddPunch && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('timecards.days.addPunch')}
            onPress={() =>
              openScreen(ROUTES.punchEditor, {
                associate,
                type: 'in',
                date: day.date,
              })
            }
          />
        )
      }>
      <ScrollView style={styles.rows}>
        <View style={styles.totals}>
          <PayTotals totals={day} />
        </View>
        <DetailRow
          hasDivider
          label={t('timecards.days.schedule')}
          value={
            day.scheduledShifts.map(formatShiftTimes).join('\n') ||
            t('timecards.days.notScheduled')
          }
        />
        {day.shifts.map(({punches, unpaidBreakSeconds}) => (
          <View key={punches[0].punchId}>
            {punches.map(punch => (
              <DayPunchRow
                key={punch.punchId}
                punch={punch}
                date={day.date}
                onPress={() =>
                  openScreen(ROUTES.punchDetail, {punchId: punch.punchId})
                }
              />
            ))}
            {unpaidBreakSeconds > 0 && (
              <DetailRow
                hasDivider
                label={t('timecards.days.unpaidBreaks')}
                value={formatHoursMinutes(unpaidBreakSeconds)}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </Sheet>
  );
}

function DayPunchRow({punch, date, onPress}) {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatters();
  const {punchType, punchTime, job, isCorrected} = punch;
  const notes = [
    punch.date !== date && formatDate(punch.date),
    job?.name,
    isCorrected && t('timecards.days.corrected'),
  ];
  return (
    <ListRow
      hasDivider
      leading={
        <IconChip
          icon={PUNCH_ICONS[punchType]}
          tone={PUNCH_TONES[punchType]}
          size={32}
        />
      }
      title={t(`punches.types.${punchType}`)}
      subtitle={joinDetails(notes)}
      trailing={<AppText variant="bodyStrong">{formatTime(punchTime)}</AppText>}
      onPress={onPress}
    />
  );
}

const useStyles = createStyleHook(() => ({
  rows: {marginHorizontal: -SPACING.lg},
  totals: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
}));
