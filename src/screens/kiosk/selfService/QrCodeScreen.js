import {ActivityIndicator, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {isConnectionError} from '@api/ApiError';
import {useQrToken} from '@api/kiosk';
import {Button} from '@components/buttons/Button';
import {SPACING} from '@constants/theme';
import {useTimeout} from '@hooks/useTimeout';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {getErrorMessage} from '@utils/getErrorMessage';
import {KioskMessage} from '../common/KioskMessage';
import {KioskScreen} from '../common/KioskScreen';
import {useKioskLayout} from '../common/useKioskLayout';
import {QrCodeActions} from './QrCodeActions';
import {QrCodeCard} from './QrCodeCard';

const DISPLAY_SECONDS = 30;

export function QrCodeScreen({associate}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {hasTwoPanes} = useKioskLayout();
  const {actions} = useKiosk();
  const {query, regeneration, qrToken} = useQrToken(associate.id);
  useTimeout(DISPLAY_SECONDS * 1000, actions.endVisit, qrToken);

  function renderContent() {
    if (!qrToken && query.isError) {
      const isOffline = isConnectionError(query.error);
      return (
        <KioskMessage
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tone="warning"
          title={t(
            isOffline ? 'kiosk.qrCode.offlineTitle' : 'common.loadFailed',
          )}
          message={
            isOffline
              ? t('kiosk.qrCode.offlineMessage')
              : getErrorMessage(t, query.error)
          }>
          <Button
            size="large"
            label={t('common.retry')}
            onPress={() => query.refetch()}
          />
        </KioskMessage>
      );
    }
    if (!qrToken) {
      return (
        <KioskMessage
          icon="qrcode"
          title={t('kiosk.qrCode.loading')}
          message={t('kiosk.qrCode.loadingHint')}>
          <ActivityIndicator
            size="large"
            color={colors.primaryText}
            aria-label={t('common.loading')}
          />
        </KioskMessage>
      );
    }
    return (
      <View
        key={qrToken}
        style={[styles.content, hasTwoPanes && styles.twoPanes]}>
        <QrCodeCard qrToken={qrToken} displaySeconds={DISPLAY_SECONDS} />
        <QrCodeActions associate={associate} regeneration={regeneration} />
      </View>
    );
  }

  return (
    <KioskScreen
      title={t('kiosk.qrCode.title')}
      subtitle={associate.displayName}>
      {renderContent()}
    </KioskScreen>
  );
}

const useStyles = createStyleHook(() => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  twoPanes: {flexDirection: 'row', gap: 64},
}));
