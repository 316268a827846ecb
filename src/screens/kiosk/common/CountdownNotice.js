import {Pressable, StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {FloatingBanner} from '@components/feedback/FloatingBanner';
import {createStyleHook} from '@providers/ThemeProvider';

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
        <FloatingBanner
          isKiosk
          tone="warning"
          icon="timer-sand"
          message={t('kiosk.countdown', {seconds: remainingSeconds})}
        />
      </Pressable>
    )
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {backgroundColor: colors.scrim},
}));
