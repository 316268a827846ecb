import {useTranslation} from 'react-i18next';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {Button} from './Button';

/** Calls onConfirm once the user confirms. The other props are ConfirmSheet's. */
export function DestructiveButton({
  icon = 'trash-can-outline',
  label,
  isLoading,
  onConfirm,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const defaultProps = {
    icon,
    confirmLabel: t('common.delete'),
    isDestructive: true,
  };

  return (
    <Button
      variant="dangerOutline"
      icon={icon}
      label={label}
      isLoading={isLoading}
      onPress={() =>
        runConfirmedAction({...defaultProps, ...sheetProps}, onConfirm)
      }
    />
  );
}
