import {ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {PUNCH_TYPES} from '@constants/punches';
import {KIOSK_SCREENS} from '@constants/routes';
import {useCurrentTime} from '@hooks/useCurrentTime';
import {useFormatters} from '@hooks/useFormatters';
import {isPunchTypeOffered, listEnabledPunchTypes} from '@kiosk/punchFlow';
import {predictPunchType} from '@kiosk/shifts';
import {useKiosk} from '@providers/KioskProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {findJobName} from '../common/findJobName';
import {KioskBanner} from '../common/KioskBanner';
import {useKioskLayout} from '../common/useKioskLayout';
import {ActionHeader} from './ActionHeader';
import {DaySummary} from './DaySummary';
import {getPunchHint} from './getPunchHint';
import {PunchTile} from './PunchTile';
import {SecondaryActions} from './SecondaryActions';

export function ActionScreen({
  visit,
  associate,
  catalog,
  schedule,
  hours,
  shift,
  findScheduledJobId,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime, formatDateTime} = useFormatters();
  const {hasTwoPanes, gap, padding} = useKioskLayout();
  const {runtime, actions} = useKiosk();
  const time = useCurrentTime(60_000, runtime.clock.getTime);
  const {settings} = catalog;
  const {recordedPunch} = visit;

  const allowedTypes = listEnabledPunchTypes(associate.status, settings);
  const disabledTypes = PUNCH_TYPES.filter(
    type => isPunchTypeOffered(type, settings) && !allowedTypes.includes(type),
  );
  const hintContext = {t, formatTime, associate, shift, settings, time};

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
        <KioskBanner
          tone="success"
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
              actions.startPunch(type, {
                scheduledJobId: findScheduledJobId(time),
              })
            }
          />
        ))}
      </View>
      <SecondaryActions
        disabledTypes={disabledTypes}
        hasQrCode={settings.allowQr}
        onOpenScreen={actions.openScreen}
      />
    </ScrollView>
  );
}

const useStyles = createStyleHook(() => ({
  content: {flexGrow: 1},
  row: {flexDirection: 'row'},
}));
