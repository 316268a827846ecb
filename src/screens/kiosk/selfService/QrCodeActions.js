import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {getErrorMessage} from '@utils/getErrorMessage';
import {KioskBanner} from '../common/KioskBanner';
import {useKioskLayout} from '../common/useKioskLayout';
import {EmailButton} from './EmailButton';
import {useAssociateEmail} from './useAssociateEmail';

export function QrCodeActions({associate, regeneration}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {hasTwoPanes, isTablet} = useKioskLayout();
  const emailRequest = useAssociateEmail(associate, 'qrCode');
  return (
    <View style={styles.actions}>
      <AppText
        variant={isTablet ? 'title' : 'bodyStrong'}
        isCentered={!hasTwoPanes}>
        {t('kiosk.qrCode.instruction')}
      </AppText>
      {regeneration.isSuccess && (
        <KioskBanner tone="success" message={t('kiosk.qrCode.regenerated')} />
      )}
      {regeneration.isError && (
        <KioskBanner
          tone="danger"
          message={`${t('kiosk.qrCode.regenerationFailed')} ${getErrorMessage(t, regeneration.error)}`}
        />
      )}
      <EmailButton request={emailRequest} />
      <Button
        size="large"
        variant="secondary"
        icon="refresh"
        label={t('kiosk.qrCode.regenerate')}
        isLoading={regeneration.isPending}
        onPress={() => regeneration.mutate()}
      />
      <AppText color="secondaryText" isCentered={!hasTwoPanes}>
        {t('kiosk.qrCode.regenerateHint')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  actions: {width: '100%', maxWidth: 420, flexShrink: 1, gap: SPACING.md},
}));
