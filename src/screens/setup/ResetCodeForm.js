import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useResetPassword, useSendResetCode} from '@api/accounts';
import {Button} from '@components/buttons/Button';
import {NewPasswordField} from '@components/inputs/NewPasswordField';
import {TextField} from '@components/inputs/TextField';
import {useApiForm} from '@hooks/useApiForm';
import {useToast} from '@providers/ToastProvider';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {getErrorMessage} from '@utils/getErrorMessage';
import {SetupLayout} from './SetupLayout';

export function ResetCodeForm({email, onBack}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const sendResetCode = useSendResetCode();
  const resetPassword = useResetPassword();
  const form = useApiForm({
    initialValues: {code: '', newPassword: ''},
    validationSchema: yup.object({
      code: buildFieldSchema(
        t,
        'PasswordReset.code',
        t('accounts.reset.codePattern'),
      ),
      newPassword: buildFieldSchema(t, 'PasswordReset.newPassword'),
    }),
    fieldsByErrorCode: {reset_code_invalid: 'code'},
    async onSubmit(values) {
      await resetPassword.mutateAsync({...values, email});
      showToast(t('accounts.passwordChanged'));
    },
  });

  function resendCode() {
    sendResetCode.mutate(email, {
      onSuccess: () => showToast(t('accounts.reset.codeResent')),
      onError: error => showToast(getErrorMessage(t, error), 'danger'),
    });
  }

  return (
    <SetupLayout
      title={t('accounts.reset.codeTitle')}
      message={t('accounts.reset.codeMessage', {email})}
      form={form}
      submitLabel={t('accounts.reset.submit')}
      onBack={onBack}
      footer={
        <Button
          variant="text"
          label={t('accounts.reset.resendCode')}
          isLoading={sendResetCode.isPending}
          onPress={resendCode}
        />
      }>
      <TextField
        label={t('accounts.reset.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getInputProps('code')}
      />
      <NewPasswordField form={form} />
    </SetupLayout>
  );
}
