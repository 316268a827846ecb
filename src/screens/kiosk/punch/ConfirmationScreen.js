import {Pressable, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '@components/display/AppText';
import {Circle} from '@components/display/Circle';
import {Icon} from '@components/display/Icon';
import {PUNCH_ICONS} from '@constants/punches';
import {FONTS, RADII, SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {useTimeout} from '@hooks/useTimeout';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';
import {selectIsOnline} from '@store/kioskSlice';
import {findJobName} from '../common/findJobName';
import {Statistic} from '../common/Statistic';
import {TimerBar} from '../common/TimerBar';
import {useKioskLayout} from '../common/useKioskLayout';

const DISPLAY_DURATION_MS = 4000;

/** Returns [translation key, instant] for the third value, or null. */
function getNextTime(
  {type, punchTime, shiftStartedAt},
  shift,
  {minBreakMinutes},
) {
  const time = Date.parse(punchTime);
  if (type === 'out') {
    return ['clockedIn', shiftStartedAt];
  }
  if (type === 'breakStart' && minBreakMinutes > 0) {
    return ['earliestReturn', time + minBreakMinutes * 60_000];
  }
  return shift?.endTime > time ? ['shiftEnds', shift.endTime] : null;
}

export function ConfirmationScreen({
  visit,
  associate,
  catalog,
  shift,
  findScheduledJobId,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {formatTime} = useFormatters();
  const {isSpacious, isShort, gap, padding} = useKioskLayout();
  const {actions} = useKiosk();
  const isOnline = useSelector(selectIsOnline);
  const {type, punchTime, jobId} = visit.recordedPunch;
  const fill = `${type}Fill`;
  const nextTime = getNextTime(visit.recordedPunch, shift, catalog.settings);
  const jobName = findJobName(
    catalog,
    jobId ?? (type === 'in' && findScheduledJobId(Date.parse(punchTime))),
  );
  const details = [
    ['time', formatTime(punchTime)],
    jobName && ['job', jobName],
    nextTime && [nextTime[0], formatTime(nextTime[1])],
  ].filter(Boolean);
  const compactIconSize = isShort ? 48 : 96;
  const iconSize = isSpacious ? 148 : compactIconSize;
  useTimeout(DISPLAY_DURATION_MS, actions.endVisit);

  return (
    <Pressable
      accessible={false}
      onPress={actions.endVisit}
      style={[styles.screen, {backgroundColor: colors[fill]}]}>
      <View style={[styles.screen, padding]}>
        <View
          role="alert"
          style={[styles.content, {gap: isShort ? SPACING.sm : gap * 1.6}]}>
          <Circle size={iconSize * 1.27} color="lightOverlay">
            <Circle size={iconSize} color="onPrimary">
              <Icon
                name={type === 'in' ? 'check-bold' : PUNCH_ICONS[type]}
                size={iconSize * 0.58}
                color={fill}
              />
            </Circle>
          </Circle>
          <View>
            <AppText
              role="heading"
              variant="display"
              color="onPrimary"
              isCentered
              style={isSpacious && styles.largeTitle}>
              {t(`kiosk.confirmation.titles.${type}`)}
            </AppText>
            <AppText
              variant={isSpacious ? 'largeTitle' : 'kioskBody'}
              color="onPrimary"
              isCentered
              style={styles.regular}>
              {t(`kiosk.confirmation.messages.${type}`, {
                name: associate.displayName,
              })}
            </AppText>
          </View>
          <View style={[styles.details, isSpacious && styles.wideDetails]}>
            {details.map(([key, value]) => (
              <Statistic
                key={key}
                label={t(`kiosk.confirmation.${key}`)}
                value={value}
                variant={isSpacious ? 'largeTitle' : 'heading'}
                color="onPrimary"
                labelColor="onPrimary"
              />
            ))}
          </View>
          {!isOnline && (
            <AppText variant="kioskLabel" color="onPrimary" isCentered>
              {t('kiosk.confirmation.savedOffline')}
            </AppText>
          )}
        </View>
        <AppText variant="kioskBody" color="onPrimary" isCentered>
          {t(
            catalog.settings.allowHid
              ? 'kiosk.confirmation.nextCard'
              : 'kiosk.confirmation.nextTap',
          )}
        </AppText>
      </View>
      <TimerBar durationMs={DISPLAY_DURATION_MS} />
    </Pressable>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1},
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTitle: {fontSize: 60, lineHeight: 84},
  regular: {fontFamily: FONTS.regular},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.darkOverlay,
  },
  wideDetails: {
    columnGap: 64,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.xl,
  },
}));
