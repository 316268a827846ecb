import {useEffect} from 'react';
import {BackHandler, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {useNavigationContainerRef} from '@react-navigation/native';
import {ROUTES} from '@constants/routes';
import {useIdleTimeout} from '@hooks/useIdleTimeout';
import {createStyleHook} from '@providers/ThemeProvider';
import {CountdownNotice} from '@screens/kiosk/common/CountdownNotice';
import {DeviceStatusScreen} from '@screens/kiosk/unlock/DeviceStatusScreen';
import {UnlockBar} from '@screens/kiosk/unlock/UnlockBar';
import {signOut} from '@store/sessionSlice';
import {AdminNavigator} from './AdminNavigator';

const IDLE_TIMEOUT_SECONDS = 120;
const EXTRA_SCREENS = {[ROUTES.deviceStatus]: DeviceStatusScreen};

/** The admin screens on a kiosk, which locks again when left idle. */
export function UnlockedNavigator() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const navigationRef = useNavigationContainerRef();
  const lockKiosk = () => dispatch(signOut());
  const {countdownProps, touchProps} = useIdleTimeout(
    IDLE_TIMEOUT_SECONDS,
    lockKiosk,
  );

  useEffect(() => {
    // Without a screen to return to, the back button would close the app.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => !navigationRef.canGoBack(),
    );
    return () => subscription.remove();
  }, [navigationRef]);

  return (
    <View style={styles.container} {...touchProps}>
      <SafeAreaInsetsContext value={{...insets, bottom: 0}}>
        <AdminNavigator
          navigationRef={navigationRef}
          extraScreens={EXTRA_SCREENS}
        />
      </SafeAreaInsetsContext>
      <UnlockBar
        onOpenStatus={() => navigationRef.navigate(ROUTES.deviceStatus)}
        onLock={lockKiosk}
      />
      <CountdownNotice {...countdownProps} />
    </View>
  );
}

const useStyles = createStyleHook(() => ({container: {flex: 1}}));
