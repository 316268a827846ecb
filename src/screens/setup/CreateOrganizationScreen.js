import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {EmailField} from '@components/inputs/EmailField';
import {PasswordField} from '@components/inputs/PasswordField';
import {TextField} from '@components/inputs/TextField';
import {TimeZoneField} from '@components/inputs/TimeZoneField';
import {useApiForm} from '@hooks/useApiForm';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useAdapters} from '@providers/ServicesProvider';
import {signUp} from '@store/sessionSlice';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {SetupLayout} from './SetupLayout';

export function CreateOrganizationScreen({navigation}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const {locale} = useAdapters();
  const emailRef = useRef(null);
  const passwordRef = useRef(null);
  const form = useApiForm({
    initialValues: {
      organizationName: '',
      timeZone: locale.getTimeZone(),
      email: '',
      password: '',
    },
    validationSchema: yup.object({
      organizationName: buildFieldSchema(t, 'SignupRequest.organizationName'),
      email: buildFieldSchema(t, 'SignupRequest.email', t('validation.email')),
      password: buildFieldSchema(t, 'SignupRequest.password'),
    }),
    fieldsByErrorCode: {email_in_use: 'email'},
    onSubmit: values =>
      dispatch(signUp({...values, defaultLanguage: i18n.language})),
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <SetupLayout
      title={t('setup.createOrganization.title')}
      message={t('setup.createOrganization.message')}
      form={form}
      submitLabel={t('setup.createOrganization.title')}
      onBack={() => navigation.goBack()}>
      <TextField
        label={t('setup.createOrganization.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current.focus()}
        {...form.getInputProps('organizationName')}
      />
      <TimeZoneField {...form.getInputProps('timeZone')} />
      <EmailField
        ref={emailRef}
        autoComplete="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...form.getInputProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        hint={t('setup.createOrganization.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        {...form.getInputProps('password')}
      />
    </SetupLayout>
  );
}
