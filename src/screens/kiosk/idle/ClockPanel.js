import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '@components/display/AppText';
import {Icon} from '@components/display/Icon';
import {Row} from '@components/layout/Row';
import {RADII, SPACING} from '@constants/theme';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useLayout} from '@hooks/useLayout';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {selectKioskStatus} from '@store/kioskSlice';
import {useKioskLayout} from '../common/useKioskLayout';
import {CompactClock} from './CompactClock';
import {UnlockCorner} from './UnlockCorner';
import {WallClock} from './WallClock';

const MAX_CLOCK_SIZE = 160;

export function ClockPanel({hasReaderHint, isCompact, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, height} = useLayout();
  const {hasTwoPanes, isTablet, isSpacious, gap} = useKioskLayout();
  const {clock} = useKiosk().runtime;
  const {catalog, isOnline, unsentCount} = useSelector(selectKioskStatus);
  const time = useCurrentTime(60_000, clock.getTime);
  const clockSize = hasTwoPanes
    ? Math.min(width * 0.125, height * 0.22)
    : Math.max(56, (height - 480) * 0.16);

  function renderWarning(icon, message) {
    return (
      <Row role="status">
        <Icon name={icon} color="panelWarning" />
        <AppText
          variant={isSpacious ? 'kioskBody' : 'body'}
          color="panelWarning"
          style={styles.message}>
          {message}
        </AppText>
      </Row>
    );
  }

  return (
    <View style={[styles.panel, {gap: isCompact ? SPACING.xs : gap}, style]}>
      {isCompact ? (
        <CompactClock siteName={catalog.siteName} time={time} />
      ) : (
        <>
          <UnlockCorner color="panelText" />
          <View style={styles.clock}>
            <WallClock
              siteName={catalog.siteName}
              time={time}
              size={Math.min(clockSize, MAX_CLOCK_SIZE)}
            />
          </View>
        </>
      )}
      {hasReaderHint && (isTablet || isOnline) && (
        <Row gap={SPACING.lg} style={isSpacious && styles.hint}>
          <Icon
            name="contactless-payment-circle-outline"
            size={isSpacious ? 36 : 22}
            color="panelAccent"
          />
          <AppText
            variant={isSpacious ? 'kioskBody' : 'body'}
            color="panelText"
            style={styles.message}>
            {t('kiosk.idle.tapCard')}
          </AppText>
        </Row>
      )}
      {!isOnline &&
        renderWarning(
          'cloud-off-outline',
          t('kiosk.idle.offline', {count: unsentCount}),
        )}
      {clock.isSetBack() &&
        renderWarning('clock-alert-outline', t('kiosk.idle.clockWarning'))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {backgroundColor: colors.panel},
  clock: {flexGrow: 1, justifyContent: 'center'},
  hint: {
    minHeight: 76,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.panelMuted,
  },
  message: {flex: 1},
}));
