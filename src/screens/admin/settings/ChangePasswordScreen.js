import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import * as yup from 'yup';
import {useChangePassword} from '@api/accounts';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {NewPasswordField} from '@components/inputs/NewPasswordField';
import {PasswordField} from '@components/inputs/PasswordField';
import {FormScreen} from '@components/layout/FormScreen';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {selectRegistration} from '@store/kioskSlice';
import {buildFieldSchema} from '@utils/fieldSchemas';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const closeWithToast = useCloseWithToast();
  const changePassword = useChangePassword();
  const newPasswordRef = useRef(null);
  // A kiosk is shared, so its password manager must not offer to save these.
  const autofillProps = useSelector(selectRegistration) && {
    autoComplete: 'off',
  };
  const form = useApiForm({
    initialValues: {currentPassword: '', newPassword: ''},
    validationSchema: yup.object({
      currentPassword: buildFieldSchema(t, 'PasswordChange.currentPassword'),
      newPassword: buildFieldSchema(t, 'PasswordChange.newPassword'),
    }),
    fieldsByErrorCode: {wrong_password: 'currentPassword'},
    async onSubmit(values) {
      await changePassword.mutateAsync(values);
      closeWithToast(t('accounts.passwordChanged'));
    },
  });
  return (
    <FormScreen title={t('accounts.changePassword.title')} form={form}>
      <Card>
        <PasswordField
          label={t('accounts.changePassword.currentPassword')}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => newPasswordRef.current.focus()}
          {...autofillProps}
          {...form.getInputProps('currentPassword')}
        />
        <NewPasswordField ref={newPasswordRef} form={form} {...autofillProps} />
      </Card>
      <Banner message={t('accounts.changePassword.notice')} />
    </FormScreen>
  );
}
