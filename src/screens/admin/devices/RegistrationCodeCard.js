import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {NumberedSteps} from '@components/display/NumberedSteps';
import {Pill} from '@components/display/Pill';
import {RADII, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {formatRegistrationCode} from './deviceStates';

const MAX_CODE_FONT_SIZE = 64;
// At this ratio, a code of the widest letters still fits on one line.
const WINDOW_WIDTH_PER_FONT_SIZE = 11;

export function RegistrationCodeCard({device}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDateTime} = useFormatters();
  const {code, expiresAt} = device.unusedCode;
  const fontSize = Math.min(
    MAX_CODE_FONT_SIZE,
    useLayout().width / WINDOW_WIDTH_PER_FONT_SIZE,
  );
  return (
    <Card>
      <View style={styles.panel}>
        <AppText variant="bodyStrong" color="secondaryText" isCentered>
          {t('devices.code.label', {site: device.site.name})}
        </AppText>
        <AppText
          variant="display"
          selectable
          isCentered
          allowFontScaling={false}
          aria-label={[...code].join(' ')}
          testID="registration-code"
          style={{
            fontSize,
            lineHeight: fontSize * 1.4,
            letterSpacing: fontSize / 10,
          }}>
          {formatRegistrationCode(code)}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          style={styles.expiry}>
          {t('devices.code.expiry', {time: formatDateTime(expiresAt)})}
        </AppText>
        <Pill hasDot tone="info" label={t('devices.code.waiting')} />
      </View>
      <NumberedSteps
        steps={[t('devices.code.openApp'), t('devices.code.enterCode')]}
      />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  expiry: {marginBottom: SPACING.sm},
}));
