import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {ROUTES} from '@constants/routes';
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
      footer={
        <Button
          variant="text"
          label={t('accounts.reset.link')}
          onPress={() => navigation.navigate(ROUTES.resetPassword)}
        />
      }
    />
  );
}
