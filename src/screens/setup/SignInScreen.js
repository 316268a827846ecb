import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {signIn} from '@store/sessionSlice';
import {SignInForm} from './SignInForm';

export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <SignInForm
      title={t('setup.signIn.title')}
      message={t('setup.signIn.message')}
      isAutofillEnabled
      onBack={() => navigation.goBack()}
      onSubmit={credentials => dispatch(signIn(credentials))}
    />
  );
}
