import {Pressable, StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {KioskMessage} from './KioskMessage';

/** Covers the screen, so that the tap that keeps it open cannot also make a punch. */
export function CountdownNotice({remainingSeconds, onDismiss}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    remainingSeconds !== null && (
      <Pressable
        role="button"
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}>
        <View role="alert" style={styles.dialog}>
          <KioskMessage
            tone="warning"
            style={styles.message}
            icon="timer-sand"
            title={t('kiosk.countdown.title')}
            message={t('kiosk.countdown.message', {seconds: remainingSeconds})}
          />
        </View>
      </Pressable>
    )
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  // Yoga would stretch the dialog to the screen's height for a growing child.
  message: {flexGrow: 0},
  dialog: {
    width: '100%',
    maxWidth: 480,
    padding: SPACING.xxl,
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
