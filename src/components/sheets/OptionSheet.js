import {useState} from 'react';
import {FlatList} from 'react-native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchField} from '@components/inputs/SearchField';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {normalizeSearchText} from '@utils/normalizeSearchText';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

const MIN_SEARCHABLE_COUNT = 10;

/** @param {{options: {value, label: string, description?: string}[]}} props */
export function OptionSheet({title, options, value, onSelect, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const searchText = normalizeSearchText(search);
  const matchingOptions = options.filter(({label, description = ''}) =>
    normalizeSearchText(`${label} ${description}`).includes(searchText),
  );
  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && <SearchField value={search} onChange={setSearch} />}
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('common.noMatches')} />
        }
        renderItem={({item, index}) => (
          <OptionRow
            title={item.label}
            subtitle={item.description}
            isSelected={item.value === value}
            hasDivider={index > 0}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(() => ({
  list: {marginHorizontal: -SPACING.lg},
}));
