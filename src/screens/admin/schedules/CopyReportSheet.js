import {FlatList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {Avatar} from '@components/display/Avatar';
import {Banner} from '@components/feedback/Banner';
import {Sheet} from '@components/sheets/Sheet';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';

const COUNT_TONES = {
  copiedCount: 'success',
  existingCount: 'info',
  skippedCount: 'warning',
};

/** @param {{report: import('@api/shifts').WeekCopyReport}} props */
export function CopyReportSheet({report, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDate, formatShiftTimes} = useFormatters();
  const counts = Object.entries(COUNT_TONES).filter(([key]) => report[key] > 0);
  const unlistedCount = report.skippedCount - report.skippedShifts.length;
  return (
    <Sheet
      title={t('schedules.copy.action')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <FlatList
        data={report.skippedShifts}
        style={styles.list}
        ListHeaderComponent={
          <View style={styles.notes}>
            {counts.length === 0 && (
              <Banner message={t('schedules.copy.empty')} />
            )}
            {counts.map(([key, tone]) => (
              <Banner
                key={key}
                tone={tone}
                message={t(`schedules.copy.${key}`, {count: report[key]})}
              />
            ))}
          </View>
        }
        renderItem={({item, index}) => (
          <ListRow
            leading={<Avatar name={item.displayName} tone="neutral" />}
            title={item.displayName}
            subtitle={`${formatDate(item.date)} · ${formatShiftTimes(item)}`}
            hasDivider={index > 0}>
            <AppText variant="label" color="warning">
              {t(`schedules.copy.reasons.${item.reason}`)}
            </AppText>
          </ListRow>
        )}
        ListFooterComponent={
          unlistedCount > 0 ? (
            <AppText color="secondaryText" style={styles.notes}>
              {t('schedules.copy.unlisted', {count: unlistedCount})}
            </AppText>
          ) : null
        }
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(() => ({
  list: {marginHorizontal: -SPACING.lg},
  notes: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
}));
