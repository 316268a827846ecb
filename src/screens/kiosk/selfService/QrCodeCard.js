import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import QrCode from 'react-native-qrcode-svg';
import {Pill} from '@components/display/Pill';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '../common/useKioskLayout';

const MAX_CODE_SIZE = 400;

export function QrCodeCard({qrToken, displaySeconds}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useLayout();
  const {isShort} = useKioskLayout();
  const [remainingSeconds, setRemainingSeconds] = useState(displaySeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => seconds - 1),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.container}>
      <View
        testID="qr-code"
        role="img"
        aria-label={t('kiosk.qrCode.title')}
        style={styles.card}>
        <QrCode
          value={qrToken}
          size={Math.min(
            MAX_CODE_SIZE,
            width * 0.6,
            height * (isShort ? 0.4 : 0.48),
          )}
        />
      </View>
      <Pill
        tone="info"
        variant="kioskLabel"
        label={t('kiosk.qrCode.countdown', {seconds: remainingSeconds})}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {alignItems: 'center', gap: SPACING.lg},
  card: {
    padding: SPACING.xxl,
    borderRadius: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.qrBackground,
  },
}));
