import {useTranslation} from 'react-i18next';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useConfirm} from '@providers/ConfirmProvider';

/** Asks before any navigation, the Android back button included, discards edits. */
export function useDiscardGuard(hasUnsavedChanges) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const isConfirmed = await requestConfirmation({
      icon: 'pencil-off-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
