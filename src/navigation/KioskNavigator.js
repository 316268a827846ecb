import {useEffect, useLayoutEffect} from 'react';
import {BackHandler, StatusBar, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {KIOSK_SCREENS} from '@constants/routes';
import {useIdleTimeout} from '@hooks/useIdleTimeout';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {TimeZoneContext} from '@providers/TimeZoneContext';
import {CountdownNotice} from '@screens/kiosk/common/CountdownNotice';
import {KioskNotice} from '@screens/kiosk/common/KioskNotice';
import {IdleScreen} from '@screens/kiosk/idle/IdleScreen';
import {KioskStartupScreen} from '@screens/kiosk/idle/KioskStartupScreen';
import {QrScanScreen} from '@screens/kiosk/idle/QrScanScreen';
import {ReaderProvider} from '@screens/kiosk/idle/ReaderProvider';
import {AdminUnlockScreen} from '@screens/kiosk/unlock/AdminUnlockScreen';
import {selectCatalog} from '@store/kioskSlice';
import {selectVisit} from '@store/visitSlice';
import {VisitNavigator} from './VisitNavigator';

const ADMIN_UNLOCK_TIMEOUT_SECONDS = 120;

function getTimeoutSeconds(screen, settings) {
  if (screen === KIOSK_SCREENS.adminUnlock) {
    // Typing on the system keyboard is not a touch that the app can see.
    return ADMIN_UNLOCK_TIMEOUT_SECONDS;
  }
  // These screens end on timers of their own.
  const hasOwnTimer = [KIOSK_SCREENS.qrCode, KIOSK_SCREENS.photo].includes(
    screen,
  );
  return hasOwnTimer || !settings ? null : settings.idleTimeoutSec;
}

/**
 * Shows the one screen that the visit names. A stack would add transitions to
 * every punch and take the focus from the reader's input.
 */
export function KioskNavigator() {
  const {i18n} = useTranslation();
  const styles = useStyles();
  const {actions} = useKiosk();
  const settings = useSelector(selectCatalog)?.settings;
  const {screen, associate, visitId, language, isIdentifying} =
    useSelector(selectVisit);
  const {countdownProps, touchProps} = useIdleTimeout(
    getTimeoutSeconds(screen, settings),
    actions.expireVisit,
    `${visitId} ${screen} ${isIdentifying}`,
  );

  const {changeLanguage} = i18n;
  const activeLanguage = language ?? settings?.defaultLanguage;
  useLayoutEffect(() => {
    if (activeLanguage) {
      changeLanguage(activeLanguage);
    }
  }, [changeLanguage, activeLanguage]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        actions.leaveScreen();
        return true;
      },
    );
    return () => subscription.remove();
  }, [actions]);

  function renderScreen() {
    if (screen === KIOSK_SCREENS.adminUnlock) {
      return <AdminUnlockScreen />;
    }
    if (!settings) {
      return <KioskStartupScreen />;
    }
    return (
      <TimeZoneContext value={settings.timeZone}>
        <ReaderProvider onRead={actions.submitReaderInput}>
          {associate && <VisitNavigator key={visitId} />}
          {screen === KIOSK_SCREENS.idle && <IdleScreen key={visitId} />}
          {screen === KIOSK_SCREENS.qrScan && <QrScanScreen />}
        </ReaderProvider>
      </TimeZoneContext>
    );
  }

  return (
    <View style={styles.container} {...touchProps}>
      <StatusBar hidden />
      {renderScreen()}
      <KioskNotice />
      {screen !== KIOSK_SCREENS.idle && <CountdownNotice {...countdownProps} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {flex: 1, backgroundColor: colors.background},
}));
