import {ActivityIndicator, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {selectKioskStatus} from '@store/kioskSlice';
import {KioskMessage} from '../common/KioskMessage';
import {useKioskLayout} from '../common/useKioskLayout';
import {UnlockCorner} from './UnlockCorner';

/** Shown between registration and the first roster. */
export function KioskStartupScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {padding} = useKioskLayout();
  const {runtime} = useKiosk();
  const {registration, isOnline} = useSelector(selectKioskStatus);
  return (
    <View style={[styles.screen, padding]}>
      <UnlockCorner />
      {isOnline ? (
        <KioskMessage
          icon="cloud-download-outline"
          title={registration?.siteName}
          message={t('kiosk.startup.loading')}>
          <ActivityIndicator size="large" color={colors.primaryText} />
        </KioskMessage>
      ) : (
        <KioskMessage
          icon="cloud-off-outline"
          tone="warning"
          title={t('errors.no_connection')}
          message={t('kiosk.startup.offline')}>
          <Button
            size="large"
            label={t('common.retry')}
            onPress={() => runtime.synchronize()}
          />
        </KioskMessage>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({screen: {flex: 1}}));
