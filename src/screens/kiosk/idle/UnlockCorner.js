import {Pressable} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Logo} from '@components/display/Logo';
import {KIOSK_SCREENS} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';

const LONG_PRESS_MS = 2000;

/** The logo in the top left corner. A long press opens Admin unlock. */
export function UnlockCorner({color}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {actions} = useKiosk();
  const openUnlock = () => actions.openScreen(KIOSK_SCREENS.adminUnlock);
  return (
    <Pressable
      aria-label={t('kiosk.unlock.title')}
      accessibilityActions={[{name: 'longpress'}]}
      onAccessibilityAction={openUnlock}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={openUnlock}
      hitSlop={SPACING.xxxl}
      style={styles.corner}>
      <Logo color={color} />
    </Pressable>
  );
}

const useStyles = createStyleHook(() => ({corner: {alignSelf: 'flex-start'}}));
