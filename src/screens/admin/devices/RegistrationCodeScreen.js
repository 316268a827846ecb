import {useTranslation} from 'react-i18next';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SIZES} from '@constants/theme';
import {RegistrationCodeRequest} from './RegistrationCodeRequest';
import {RegistrationProgress} from './RegistrationProgress';

/** Shows the code of the route parameter `deviceId`, or creates a code without it. */
export function RegistrationCodeScreen({navigation, route}) {
  const {t} = useTranslation();
  const deviceId = route.params?.deviceId;
  return (
    <Screen title={t('devices.code.title')} maxWidth={SIZES.form}>
      <ScrollContent maxWidth={SIZES.form}>
        {deviceId ? (
          <RegistrationProgress
            deviceId={deviceId}
            onRestart={() => navigation.setParams({deviceId: undefined})}
            onDone={() => navigation.goBack()}
          />
        ) : (
          <RegistrationCodeRequest
            onCreate={code => navigation.setParams({deviceId: code.deviceId})}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
