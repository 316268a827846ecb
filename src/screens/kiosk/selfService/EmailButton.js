import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isConnectionError} from '@api/ApiError';
import {Button} from '@components/buttons/Button';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {getErrorMessage} from '@utils/getErrorMessage';
import {KioskBanner} from '../common/KioskBanner';

function getFailureMessage(t, error) {
  if (!error) {
    return t('kiosk.email.failed');
  }
  return isConnectionError(error)
    ? t('kiosk.email.offline')
    : getErrorMessage(t, error);
}

/** @param {{request: ReturnType<typeof import('./useAssociateEmail').useAssociateEmail>}} props */
export function EmailButton({request}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {kind, hasEmail, sendEmail, status, error} = request;
  const renderBanner = (tone, message, icon) => (
    <KioskBanner
      tone={tone}
      icon={icon}
      message={message}
      style={styles.banner}
    />
  );

  if (!hasEmail) {
    return renderBanner('neutral', t('errors.no_email'), 'email-off-outline');
  }
  if (status === 'sent') {
    return renderBanner('success', t('kiosk.email.sent'));
  }
  return (
    <View style={styles.container}>
      {status === 'failed' &&
        renderBanner('danger', getFailureMessage(t, error))}
      <Button
        size="large"
        icon="email-outline"
        label={t(
          status === 'queued'
            ? 'kiosk.email.queued'
            : `kiosk.email.actions.${kind}`,
        )}
        isLoading={status === 'queued'}
        onPress={sendEmail}
      />
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  container: {gap: SPACING.md},
  banner: {minHeight: SIZES.kioskTarget},
}));
