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
import {JobRow} from './JobRow';

const QUERIES_BY_FILTER = {
  all: {},
  job: {type: 'job', active: true},
  costCenter: {type: 'costCenter', active: true},
  inactive: {active: false},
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

  const emptyState =
    filter !== 'all' || search ? (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        message={t('jobs.noMatchesMessage')}
      />
    ) : (
      <EmptyState
        icon="briefcase-plus-outline"
        title={t('jobs.empty.title')}
        message={t('jobs.empty.message')}>
        <Button label={t('jobs.empty.action')} onPress={addJob} />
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
