import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {SIZES} from '@constants/theme';

export function BackspaceButton({onPress}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="backspace-outline"
      label={t('kiosk.keys.backspace')}
      color="secondaryText"
      size={SIZES.kioskTarget}
      onPress={onPress}
    />
  );
}
