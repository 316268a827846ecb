import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {EmailField} from '@components/inputs/EmailField';
import {PasswordField} from '@components/inputs/PasswordField';
import {useApiForm} from '@hooks/useApiForm';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {SetupLayout} from './SetupLayout';

/** `isAutofillEnabled` is false on a kiosk, where associates share the device. */
export function SignInForm({onSubmit, isAutofillEnabled, ...layoutProps}) {
  const {t} = useTranslation();
  const passwordRef = useRef(null);
  const form = useApiForm({
    initialValues: {email: '', password: ''},
    validationSchema: yup.object({
      email: buildFieldSchema(t, 'LoginRequest.email', t('validation.email')),
      password: buildFieldSchema(t, 'LoginRequest.password'),
    }),
    onSubmit,
  });
  return (
    <SetupLayout
      form={form}
      submitLabel={t('setup.signIn.submit')}
      {...layoutProps}>
      <EmailField
        autoComplete={isAutofillEnabled ? 'email' : 'off'}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.getInputProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        autoComplete={isAutofillEnabled ? 'current-password' : 'off'}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('password')}
      />
    </SetupLayout>
  );
}
