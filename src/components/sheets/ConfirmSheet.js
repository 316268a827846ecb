import {ScrollView} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {Sheet} from './Sheet';

/** `message` names the consequence. */
export function ConfirmSheet({
  icon = 'help-circle-outline',
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  tone = isDestructive ? 'danger' : 'info',
  onAnswer,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </>
      }>
      <ScrollView style={styles.content}>
        <EmptyState icon={icon} tone={tone} title={title} message={message} />
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStyleHook(() => ({
  // Sheet and EmptyState both have padding.
  content: {marginHorizontal: -SPACING.xl, marginVertical: -SPACING.sm},
}));
