import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePunches} from '@api/punches';
import {Button} from '@components/buttons/Button';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {EmptyState} from '@components/feedback/EmptyState';
import {TopTabs} from '@components/inputs/TopTabs';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {useOpenTab} from '@hooks/useOpenTab';
import {ActiveFilterChips} from './ActiveFilterChips';
import {
  buildFilterOptions,
  buildPunchFilter,
  DEFAULT_PARAMS,
} from './punchFilters';
import {PunchFilterSheet} from './PunchFilterSheet';
import {PunchList} from './PunchList';
import {ReviewAllBanner} from './ReviewAllBanner';

const EMPTY_ICONS = {
  all: 'clock-outline',
  needsReview: 'check-all',
  flagged: 'flag-outline',
  rejected: 'check-circle-outline',
};

/** The route parameters are those of DEFAULT_PARAMS. */
export function PunchesScreen({navigation, route}) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const params = {...DEFAULT_PARAMS, ...route.params};
  const punchFilter = buildPunchFilter(params);
  const query = usePunches(punchFilter);
  const setParams = changes => navigation.setParams(changes);
  const isNarrowed = Boolean(
    params.associate || params.rangeStart || params.rangeEnd,
  );
  const isReviewable =
    params.filter !== 'all' && query.data?.some(punch => punch.needsReview);

  const emptyState = isNarrowed ? (
    <EmptyState
      icon="filter-variant"
      title={t('common.noMatches')}
      message={t('punches.empty.noMatches')}>
      <Button
        label={t('punches.filters.clear')}
        onPress={() => setParams(DEFAULT_PARAMS)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={EMPTY_ICONS[params.filter]}
      tone={params.filter === 'all' ? 'info' : 'success'}
      title={t(`punches.empty.${params.filter}.title`)}
      message={t(`punches.empty.${params.filter}.message`)}>
      {params.filter === 'all' && (
        <Button
          label={t('punches.empty.all.action')}
          onPress={() => openTab(ROUTES.devices)}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={t('tabs.Punches')}
      actions={
        <>
          <HeaderAction
            icon="filter-variant"
            label={t('punches.filters.title')}
            onPress={() => setIsSheetOpen(true)}
          />
          <HeaderAction
            isPrimary
            icon="plus"
            label={t('punches.editor.add')}
            onPress={() =>
              navigation.navigate(ROUTES.punchEditor, {
                associate: params.associate,
              })
            }
          />
        </>
      }
      toolbar={
        <>
          <TopTabs
            options={buildFilterOptions(t)}
            value={params.filter}
            onChange={filter => setParams({filter})}
          />
          {isNarrowed && (
            <ActiveFilterChips params={params} onChange={setParams} />
          )}
        </>
      }>
      <PunchList
        query={query}
        emptyState={emptyState}
        header={isReviewable && <ReviewAllBanner filter={punchFilter} />}
      />
      {isSheetOpen && (
        <PunchFilterSheet
          initialParams={params}
          onClose={() => setIsSheetOpen(false)}
          onApply={newParams => {
            setIsSheetOpen(false);
            setParams(newParams);
          }}
        />
      )}
    </Screen>
  );
}
