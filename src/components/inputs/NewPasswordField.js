import {useTranslation} from 'react-i18next';
import {PasswordField} from './PasswordField';

/** The `newPassword` field of a form from useApiForm. Enter submits the form. */
export function NewPasswordField({form, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <PasswordField
      label={t('accounts.newPassword')}
      hint={t('setup.createOrganization.passwordHint')}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={form.submitForm}
      {...form.getInputProps('newPassword')}
      {...fieldProps}
    />
  );
}
