import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreventRemove} from '@react-navigation/native';
import * as yup from 'yup';
import {useSendResetCode} from '@api/accounts';
import {EmailField} from '@components/inputs/EmailField';
import {useApiForm} from '@hooks/useApiForm';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {ResetCodeForm} from './ResetCodeForm';
import {SetupLayout} from './SetupLayout';

/** Asks for the email, and then for the code and a new password. */
export function ResetPasswordScreen({navigation}) {
  const {t} = useTranslation();
  const sendResetCode = useSendResetCode();
  const [recipient, setRecipient] = useState(null);
  const form = useApiForm({
    initialValues: {email: ''},
    validationSchema: yup.object({
      email: buildFieldSchema(
        t,
        'ResetCodeRequest.email',
        t('validation.email'),
      ),
    }),
    async onSubmit({email}) {
      await sendResetCode.mutateAsync(email);
      setRecipient(email.trim());
    },
  });
  // The system's back action returns to the first step, as the Back button does.
  usePreventRemove(recipient !== null, () => setRecipient(null));

  if (recipient) {
    return (
      <ResetCodeForm email={recipient} onBack={() => setRecipient(null)} />
    );
  }
  return (
    <SetupLayout
      title={t('accounts.reset.title')}
      message={t('accounts.reset.message')}
      form={form}
      submitLabel={t('accounts.reset.sendCode')}
      onBack={() => navigation.goBack()}>
      <EmailField
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('email')}
      />
    </SetupLayout>
  );
}
