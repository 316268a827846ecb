import {useSelector} from 'react-redux';
import {useAssociateHours, useAssociateSchedule} from '@api/kiosk';
import {KIOSK_SCREENS} from '@constants/routes';
import {useFormatters} from '@hooks/useFormatters';
import {findRelevantShift} from '@kiosk/shifts';
import {isShiftExpired} from '@kiosk/transitions';
import {useKiosk} from '@providers/KioskProvider';
import {ActionScreen} from '@screens/kiosk/action/ActionScreen';
import {TapGuard} from '@screens/kiosk/common/TapGuard';
import {AttestationScreen} from '@screens/kiosk/punch/AttestationScreen';
import {ConfirmationScreen} from '@screens/kiosk/punch/ConfirmationScreen';
import {EarlyBreakScreen} from '@screens/kiosk/punch/EarlyBreakScreen';
import {MissedPunchScreen} from '@screens/kiosk/punch/MissedPunchScreen';
import {PhotoScreen} from '@screens/kiosk/punch/PhotoScreen';
import {TransferScreen} from '@screens/kiosk/punch/TransferScreen';
import {HoursScreen} from '@screens/kiosk/selfService/HoursScreen';
import {QrCodeScreen} from '@screens/kiosk/selfService/QrCodeScreen';
import {ScheduleScreen} from '@screens/kiosk/selfService/ScheduleScreen';
import {selectCatalog} from '@store/kioskSlice';
import {selectVisit} from '@store/visitSlice';

const SCREEN_COMPONENTS = {
  [KIOSK_SCREENS.action]: ActionScreen,
  [KIOSK_SCREENS.missedPunch]: MissedPunchScreen,
  [KIOSK_SCREENS.earlyBreak]: EarlyBreakScreen,
  [KIOSK_SCREENS.transfer]: TransferScreen,
  [KIOSK_SCREENS.attestation]: AttestationScreen,
  [KIOSK_SCREENS.photo]: PhotoScreen,
  [KIOSK_SCREENS.confirmation]: ConfirmationScreen,
  [KIOSK_SCREENS.schedule]: ScheduleScreen,
  [KIOSK_SCREENS.hours]: HoursScreen,
  [KIOSK_SCREENS.qrCode]: QrCodeScreen,
};

// The second half of a double tap must not confirm or dismiss these.
const GUARDED_SCREENS = [KIOSK_SCREENS.earlyBreak, KIOSK_SCREENS.confirmation];

/** Loads the identified associate's data and shows the visit's current screen. */
export function VisitNavigator() {
  const formatters = useFormatters();
  const time = useKiosk().runtime.clock.getTime();
  const visit = useSelector(selectVisit);
  const catalog = useSelector(selectCatalog);
  const {associate, expiredShiftChoice} = visit;
  const schedule = useAssociateSchedule(associate.id);
  const hours = useAssociateHours(associate.id);

  const isExpired = isShiftExpired(
    associate,
    time,
    catalog.settings.maxShiftHours,
  );
  const isClockOutForgotten = isExpired && expiredShiftChoice === null;
  const status =
    isExpired && expiredShiftChoice === 'abandoned' ? 'off' : associate.status;
  const screen =
    visit.screen === KIOSK_SCREENS.action && isClockOutForgotten
      ? KIOSK_SCREENS.missedPunch
      : visit.screen;
  const ScreenComponent = SCREEN_COMPONENTS[screen];
  const shifts = schedule.data?.items ?? [];

  /** Returns the job that the server gives a clock-in at punchTime, in epoch milliseconds. */
  function findScheduledJobId(punchTime) {
    const shift = findRelevantShift(
      shifts,
      {status: 'off'},
      punchTime,
      formatters,
    );
    return shift?.endTime > punchTime ? shift.jobId : null;
  }

  return (
    <TapGuard
      // A double tap on the keypad's Continue key would land on a punch.
      isGuardedAtMount={visit.method === 'badge'}
      changeKey={`${status} ${isClockOutForgotten} ${GUARDED_SCREENS.includes(screen) && screen}`}>
      <ScreenComponent
        visit={visit}
        associate={{...associate, status}}
        catalog={catalog}
        schedule={schedule}
        hours={hours}
        shift={findRelevantShift(shifts, {status}, time, formatters)}
        findScheduledJobId={findScheduledJobId}
        isClockOutForgotten={isClockOutForgotten}
      />
    </TapGuard>
  );
}
