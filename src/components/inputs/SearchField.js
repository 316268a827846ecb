import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Icon} from '@components/display/Icon';
import {TextField} from './TextField';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({value, onChange, placeholder, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <TextField
      aria-label={t('common.search')}
      placeholder={placeholder ?? t('common.search')}
      value={value}
      onChange={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clear')}
            color="secondaryText"
            onPress={() => onChange('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}
