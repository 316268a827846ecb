import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {PUNCH_ICONS, PUNCH_TYPES} from '@constants/punches';
import {KIOSK_SCREENS} from '@constants/routes';
import {SPACING} from '@constants/theme';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useFormatters} from '@hooks/useFormatters';
import {isPunchTypeOffered, listEnabledPunchTypes} from '@kiosk/punchFlow';
import {predictPunchType} from '@kiosk/shifts';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {findJobName} from '../common/findJobName';
import {useKioskLayout} from '../common/useKioskLayout';
import {ActionHeader} from './ActionHeader';
import {DaySummary} from './DaySummary';
import {getPunchHint} from './getPunchHint';
import {PunchTile} from './PunchTile';

const SELF_SERVICE_ICONS = {
  [KIOSK_SCREENS.schedule]: 'calendar-month-outline',
  [KIOSK_SCREENS.hours]: 'timer-outline',
  [KIOSK_SCREENS.qrCode]: 'qrcode',
};

export function ActionScreen({
  visit,
  associate,
  catalog,
  schedule,
  hours,
  shift,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime, formatDateTime} = useFormatters();
  const {isSpacious, hasTwoPanes, gap, padding} = useKioskLayout();
  const {runtime, actions} = useKiosk();
  const time = useCurrentTime(60_000, runtime.clock.getTime);
  const {settings} = catalog;
  const {recordedPunch} = visit;

  const allowedTypes = listEnabledPunchTypes(associate.status, settings);
  const disabledTypes = PUNCH_TYPES.filter(
    type => isPunchTypeOffered(type, settings) && !allowedTypes.includes(type),
  );
  const selfServiceScreens = Object.keys(SELF_SERVICE_ICONS).filter(
    screen => screen !== KIOSK_SCREENS.qrCode || settings.allowQr,
  );
  const hintContext = {t, formatTime, associate, shift, settings, time};
  const buttonProps = {
    variant: 'secondary',
    size: isSpacious ? 'large' : 'small',
    style: [styles.button, isSpacious && styles.spaciousButton],
  };
  const disabledButtons = disabledTypes.map(type => (
    <Button
      key={type}
      disabled
      icon={PUNCH_ICONS[type]}
      label={t(`punchTypes.${type}`)}
      {...buttonProps}
    />
  ));
  const selfServiceButtons = selfServiceScreens.map(screen => (
    <Button
      key={screen}
      icon={SELF_SERVICE_ICONS[screen]}
      label={t(`kiosk.${screen}.title`)}
      onPress={() => actions.openScreen(screen)}
      {...buttonProps}
    />
  ));
  const buttonRows =
    hasTwoPanes && disabledTypes.length <= 2
      ? [[...disabledButtons, ...selfServiceButtons]]
      : [disabledButtons, selfServiceButtons];

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.content, padding, {gap}]}>
      <ActionHeader
        associate={associate}
        jobName={findJobName(catalog, associate.currentJobId)}
        time={time}
        onDone={actions.endVisit}
      />
      {recordedPunch && (
        <Banner
          tone="success"
          variant={isSpacious ? 'kioskLabel' : 'body'}
          message={t('kiosk.missed.recorded', {
            type: t(`punchTypes.${recordedPunch.type}`),
            time: formatDateTime(recordedPunch.punchTime),
          })}
        />
      )}
      <DaySummary
        shift={shift}
        schedule={schedule}
        hours={hours}
        time={time}
        onMissedPunch={() => actions.openScreen(KIOSK_SCREENS.missedPunch)}
      />
      <View style={[styles.content, hasTwoPanes && styles.row, {gap}]}>
        {allowedTypes.map(type => (
          <PunchTile
            key={type}
            type={type}
            isSingle={allowedTypes.length === 1}
            hint={getPunchHint(type, hintContext)}
            isFilled={type === predictPunchType(associate, shift, time)}
            onPress={() =>
              actions.startPunch(type, {scheduledJobId: shift?.jobId})
            }
          />
        ))}
      </View>
      {buttonRows.map((buttons, index) => (
        <View key={index} style={[styles.row, styles.wrapping, {gap}]}>
          {buttons}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(() => ({
  content: {flexGrow: 1},
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  button: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: 64,
    paddingHorizontal: SPACING.sm,
  },
  spaciousButton: {minHeight: 76},
}));
