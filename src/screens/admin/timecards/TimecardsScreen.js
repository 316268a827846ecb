import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTimecards, useTimecardSummary} from '@api/timecards';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {IconButton} from '@components/buttons/IconButton';
import {SearchField} from '@components/inputs/SearchField';
import {TopTabs} from '@components/inputs/TopTabs';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {PayPeriodSwitcher} from './PayPeriodSwitcher';
import {PeriodSummaryCard} from './PeriodSummaryCard';
import {SummaryErrorBanner} from './SummaryErrorBanner';
import {TimecardRow} from './TimecardRow';
import {TimecardsEmptyState} from './TimecardsEmptyState';
import {useSelectedPeriod} from './useSelectedPeriod';

const QUERIES_BY_FILTER = {
  all: {},
  exceptions: {hasExceptions: true},
  unapproved: {needsApproval: true},
};

function formatFilterLabel(t, filter, summary) {
  const label = t(`timecards.filters.${filter}`);
  const count = filter === 'exceptions' && summary?.withExceptionsCount;
  return count ? `${label} (${count})` : label;
}

/** The route parameters are `date`, `search` and `filter`, a key of QUERIES_BY_FILTER. */
export function TimecardsScreen({navigation, route}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isWide, isLandscape} = useLayout();
  const period = useSelectedPeriod();
  const {filter = 'all', search = ''} = route.params ?? {};
  const debouncedSearch = useDebouncedValue(search);
  const listQuery = useTimecards(period.range, {
    ...QUERIES_BY_FILTER[filter],
    search: debouncedSearch,
  });
  const summaryQuery = useTimecardSummary(period.range);
  const date = period.range?.rangeStart;
  const isInline = isWide && isLandscape;
  const summary = debouncedSearch ? undefined : summaryQuery.data;
  const hasSummaryHeader =
    !debouncedSearch && filter !== 'exceptions' && listQuery.data?.length > 0;
  const refetch = () =>
    Promise.all([listQuery.refetch(), summaryQuery.refetch()]);

  function renderSummary() {
    // A list that failed shows its own banner, whose Retry refetches both.
    if (summaryQuery.isError && !listQuery.isError) {
      return <SummaryErrorBanner query={summaryQuery} />;
    }
    return summary && <PeriodSummaryCard summary={summary} />;
  }

  return (
    <Screen
      title={t('tabs.Timecards')}
      actions={
        <>
          <IconButton
            icon="tune-variant"
            label={t('timecards.settings.title')}
            onPress={() => navigation.navigate(ROUTES.paySettings)}
          />
          <HeaderAction
            icon="export-variant"
            label={t('timecards.export.title')}
            onPress={() => navigation.navigate(ROUTES.timecardExport, {date})}
          />
        </>
      }
      toolbar={
        <>
          <View style={[styles.controls, isInline && styles.inlineControls]}>
            <PayPeriodSwitcher
              period={period}
              style={isInline && styles.inlineControl}
            />
            <SearchField
              placeholder={t('common.searchAssociates')}
              value={search}
              onChange={value => navigation.setParams({search: value})}
              style={isInline && styles.inlineControl}
            />
          </View>
          <TopTabs
            value={filter}
            onChange={value => navigation.setParams({filter: value})}
            options={Object.keys(QUERIES_BY_FILTER).map(value => ({
              value,
              label: formatFilterLabel(t, value, summary),
            }))}
          />
        </>
      }>
      <PagedList
        query={period.getDisplayedQuery({...listQuery, refetch})}
        getKey={timecard => timecard.associateId}
        header={hasSummaryHeader && renderSummary()}
        emptyState={
          <TimecardsEmptyState filter={filter} search={debouncedSearch} />
        }
        renderRow={timecard => (
          <TimecardRow
            timecard={timecard}
            onPress={() =>
              navigation.navigate(ROUTES.timecardDetail, {
                associate: timecard.associate,
                date,
              })
            }
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  controls: {gap: SPACING.sm},
  inlineControls: {flexDirection: 'row', gap: SPACING.md},
  inlineControl: {flex: 1},
}));
