import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {SaveErrorBanner} from '@components/feedback/SaveErrorBanner';
import {SIZES} from '@constants/theme';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {Screen} from './Screen';
import {ScrollContent} from './ScrollContent';

/**
 * A screen for a form from useApiForm. Set `isClosing` while another action,
 * such as a deletion, is about to leave the screen.
 */
export function FormScreen({
  form,
  submitLabel,
  submitVariant,
  isClosing,
  maxWidth = SIZES.form,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  useDiscardGuard(form.dirty && !form.isSubmitting && !isClosing);
  // An invalid field can be scrolled out of view, so the footer says so too.
  const hasErrorSummary = form.hasFieldErrors && !form.submitError;
  return (
    <Screen
      maxWidth={maxWidth}
      footer={
        <>
          <SaveErrorBanner form={form} />
          {hasErrorSummary && (
            <Banner tone="danger" message={t('validation.summary')} />
          )}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={submitVariant}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
      {...screenProps}>
      <ScrollContent maxWidth={maxWidth}>{children}</ScrollContent>
    </Screen>
  );
}
