import {SectionList, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {EmptyState} from '@components/feedback/EmptyState';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '../common/useKioskLayout';

/** Returns rows of exactly columnCount cells, padded with undefined. */
function splitIntoRows(jobs, columnCount) {
  return Array.from({length: Math.ceil(jobs.length / columnCount)}, (_, row) =>
    Array.from(
      {length: columnCount},
      (__, column) => jobs[row * columnCount + column],
    ),
  );
}

/** A virtualized grid with a section for jobs and one for cost centers. */
export function JobGrid({jobs, renderJob}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet, hasTwoPanes} = useKioskLayout();
  const columnCount = isTablet ? 2 + Number(hasTwoPanes) : 1;
  const sections = ['job', 'costCenter']
    .map(type => ({
      key: type,
      data: splitIntoRows(
        jobs.filter(job => job.type === type),
        columnCount,
      ),
    }))
    .filter(section => section.data.length > 0);
  return (
    <SectionList
      sections={sections}
      keyExtractor={row => row[0].id}
      keyboardShouldPersistTaps="always"
      stickySectionHeadersEnabled={false}
      style={styles.cell}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('common.noMatches')} />
      }
      renderSectionHeader={({section}) => (
        <AppText variant="heading" color="secondaryText" style={styles.heading}>
          {t(`kiosk.transfer.sections.${section.key}`)}
        </AppText>
      )}
      renderItem={({item: row}) => (
        <View style={styles.row}>
          {row.map((job, index) => (
            <View key={index} style={styles.cell}>
              {job && renderJob(job)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(() => ({
  content: {flexGrow: 1},
  heading: {paddingVertical: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.md},
  cell: {flex: 1},
}));
