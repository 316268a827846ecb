import {useTranslation} from 'react-i18next';
import {TextField} from './TextField';

export function EmailField(fieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('common.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
