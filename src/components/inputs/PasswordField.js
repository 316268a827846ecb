import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {TextField} from './TextField';

export function PasswordField(fieldProps) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={t('common.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hideText' : 'common.showText')}
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
