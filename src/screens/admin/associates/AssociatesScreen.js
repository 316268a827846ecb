import {useTranslation} from 'react-i18next';
import {useAssociates} from '@api/associates';
import {Button} from '@components/buttons/Button';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchField} from '@components/inputs/SearchField';
import {TopTabs} from '@components/inputs/TopTabs';
import {PagedList} from '@components/layout/PagedList';
import {Screen} from '@components/layout/Screen';
import {ROUTES} from '@constants/routes';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {AssociateRow} from './AssociateRow';

const QUERIES_BY_FILTER = {
  all: {},
  working: {status: 'working', active: true},
  break: {status: 'break', active: true},
  off: {status: 'off', active: true},
  inactive: {active: false},
};

/**
 * The route parameters are `filter`, a key of QUERIES_BY_FILTER, and `search`,
 * so that a link to a filter also clears the search.
 */
export function AssociatesScreen({navigation, route}) {
  const {t} = useTranslation();
  const {filter = 'all', search = ''} = route.params ?? {};
  const debouncedSearch = useDebouncedValue(search);
  const query = useAssociates({
    ...QUERIES_BY_FILTER[filter],
    search: debouncedSearch,
  });
  const openEditor = associate =>
    navigation.navigate(ROUTES.associateEditor, {associate});
  const openImport = () => navigation.navigate(ROUTES.associateImport);

  const emptyState =
    filter === 'all' && !debouncedSearch ? (
      <EmptyState
        icon="account-multiple-plus-outline"
        title={t('associates.empty.title')}
        message={t('associates.empty.message')}>
        <Button
          label={t('associates.empty.action')}
          onPress={() => openEditor()}
        />
        <Button
          variant="text"
          label={t('associates.empty.importAction')}
          onPress={openImport}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        message={t('associates.noMatchesMessage')}
      />
    );

  return (
    <Screen
      title={t('tabs.Associates')}
      actions={
        <>
          <HeaderAction
            icon="file-upload-outline"
            label={t('associates.import')}
            onPress={openImport}
          />
          <HeaderAction
            isPrimary
            icon="plus"
            label={t('associates.add')}
            onPress={() => openEditor()}
          />
        </>
      }
      toolbar={
        <>
          <SearchField
            placeholder={t('common.searchAssociates')}
            value={search}
            onChange={value => navigation.setParams({search: value})}
          />
          <TopTabs
            value={filter}
            onChange={value => navigation.setParams({filter: value})}
            options={Object.keys(QUERIES_BY_FILTER).map(value => ({
              value,
              label: t(
                value === 'all' ? 'associates.all' : `statuses.${value}`,
              ),
            }))}
          />
        </>
      }>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderRow={associate => (
          <AssociateRow
            associate={associate}
            onPress={() => openEditor(associate)}
          />
        )}
      />
    </Screen>
  );
}
