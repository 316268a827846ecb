import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isConnectionError} from '@api/ApiError';
import {useEmailRequest} from '@api/kiosk';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {getErrorMessage} from '@utils/getErrorMessage';

function getFailureMessage(t, error) {
  if (!error) {
    return t('kiosk.email.failed');
  }
  return isConnectionError(error)
    ? t('kiosk.email.offline')
    : getErrorMessage(t, error);
}

/** @param {{kind: 'schedule' | 'qrCode'}} props */
export function EmailButton({associate, kind}) {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {sendEmail, status, error} = useEmailRequest({
    associateId: associate.id,
    kind,
    language: i18n.language,
  });
  const renderBanner = (tone, message, icon) => (
    <Banner
      tone={tone}
      icon={icon}
      message={message}
      variant="kioskLabel"
      style={styles.banner}
    />
  );

  if (!associate.hasEmail) {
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
