import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {useKioskLayout} from './useKioskLayout';

export function BackspaceButton({onPress}) {
  const {t} = useTranslation();
  const {targetSize} = useKioskLayout();
  return (
    <IconButton
      icon="backspace-outline"
      label={t('kiosk.keys.backspace')}
      color="secondaryText"
      size={targetSize}
      onPress={onPress}
    />
  );
}
