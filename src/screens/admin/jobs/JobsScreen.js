import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useJobs} from '@api/jobs';
import {Button} from '@components/buttons/Button';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchField} from '@components/inputs/SearchField';
import {TopTabs} from '@components/inputs/TopTabs';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {JobRow, TYPE_ICONS} from './JobRow';

const QUERIES_BY_FILTER = {
  all: {},
  job: {type: 'job', active: true},
  costCenter: {type: 'costCenter', active: true},
  inactive: {active: false},
};

const EMPTY_ICONS = {
  all: 'briefcase-plus-outline',
  ...TYPE_ICONS,
  inactive: 'briefcase-off-outline',
};

export function JobsScreen({navigation}) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState('all');
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput);
  const query = useJobs({...QUERIES_BY_FILTER[filter], search});
  const filterOptions = Object.keys(QUERIES_BY_FILTER).map(value => ({
    value,
    label: t(`jobs.filters.${value}`),
  }));
  const openEditor = params => navigation.navigate(ROUTES.jobEditor, params);
  const addJob = () => openEditor({type: QUERIES_BY_FILTER[filter].type});

  const emptyState = search ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      message={t('jobs.noMatchesMessage')}
    />
  ) : (
    <EmptyState
      icon={EMPTY_ICONS[filter]}
      title={t(`jobs.empty.${filter}.title`)}
      message={t(`jobs.empty.${filter}.message`)}>
      {filter !== 'inactive' && (
        <Button label={t(`jobs.empty.${filter}.action`)} onPress={addJob} />
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={t('tabs.Jobs')}
      actions={
        <HeaderAction
          isPrimary
          icon="plus"
          label={t('jobs.add')}
          onPress={addJob}
        />
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('jobs.search')}
            value={searchInput}
            onChange={setSearchInput}
          />
          <TopTabs
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        </>
      }>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderRow={job => (
          <JobRow job={job} onPress={() => openEditor({job})} />
        )}
      />
    </Screen>
  );
}
