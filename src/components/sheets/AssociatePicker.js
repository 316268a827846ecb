import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAssociates} from '@api/associates';
import {Avatar} from '@components/display/Avatar';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchField} from '@components/inputs/SearchField';
import {PagedList} from '@components/layout/PagedList';
import {useDebouncedValue} from '@hooks/useDebouncedValue';
import {OptionRow} from './OptionRow';

/** The content of a tall Sheet. `filter` holds further parameters of GET /associates. */
export function AssociatePicker({value, filter, onSelect}) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = useAssociates({...filter, search: useDebouncedValue(search)});
  return (
    <>
      <SearchField
        placeholder={t('common.searchAssociates')}
        value={search}
        onChange={setSearch}
      />
      <PagedList
        query={query}
        gutter={0}
        emptyState={<EmptyState icon="magnify" title={t('common.noMatches')} />}
        renderRow={associate => (
          <OptionRow
            leading={<Avatar name={associate.displayName} />}
            title={associate.displayName}
            subtitle={t('common.badgeNumber', {badgeId: associate.badgeId})}
            isSelected={associate.id === value?.id}
            onPress={() => onSelect(associate)}
          />
        )}
      />
    </>
  );
}
