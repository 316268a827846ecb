import {ROUTES} from '@constants/routes';
import {buildReasonValues, listReasons} from '@screens/admin/punches/punchText';

/**
 * @typedef {object} AttentionItem
 * @property {string} key
 * @property {string} title
 * @property {string} subtitle
 * @property {string} [icon] Replaces the avatar of `title`.
 * @property {string} label
 * @property {string} tone
 * @property {[string, object]} destination The arguments of navigation.navigate.
 */

function buildMissingClockOutItem(t, formatters, associate) {
  const date = formatters.getLocalDate(associate.lastPunchTime);
  return {
    key: associate.id,
    title: associate.displayName,
    subtitle: t('dashboard.attention.clockedIn', {
      time: formatters.formatDateTime(associate.shiftStartedAt),
    }),
    label: t('dashboard.attention.noClockOut'),
    tone: 'danger',
    destination: [ROUTES.punchEditor, {associate, type: 'out', date}],
  };
}

function buildUnreviewedPunchItem(t, formatters, {punch, previousPunchTime}) {
  const [{code, tone}] = listReasons(punch);
  return {
    key: punch.id,
    title: punch.associate.displayName,
    subtitle: t(
      [`punches.reasons.${code}.summary`, 'punches.reasons.defaultSummary'],
      buildReasonValues(t, formatters, punch, previousPunchTime),
    ),
    label: t(`punches.reasons.${code}.label`),
    tone,
    destination: [ROUTES.punchDetail, {punchId: punch.id}],
  };
}

/** Returns the destination that adds the missing clock-in of a shift. */
export function getClockInDestination({associate, date, jobId}) {
  return [ROUTES.punchEditor, {associate, type: 'in', date, jobId}];
}

function buildLateShiftItem(t, formatters, shift) {
  return {
    key: shift.id,
    title: shift.associate.displayName,
    subtitle: t('dashboard.attention.shiftBegan', {
      time: formatters.formatLocalTime(shift.start),
    }),
    label: t('dashboard.counts.lateCount'),
    tone: 'info',
    destination: getClockInDestination(shift),
  };
}

function buildOfflineDeviceItem(t, formatters, device) {
  return {
    key: device.id,
    title: device.label,
    subtitle: t('devices.row.lastSeen', {
      time: formatters.formatRelativeTime(device.lastSeenAt),
    }),
    icon: 'tablet',
    label: t('dashboard.attention.offline'),
    tone: 'neutral',
    destination: [ROUTES.deviceDetail, {deviceId: device.id}],
  };
}

/**
 * @param {import('@api/dashboard').Dashboard} dashboard
 * @returns {AttentionItem[][]} The most urgent group first.
 */
export function buildAttentionGroups(t, formatters, dashboard) {
  return [
    [dashboard.missingClockOuts, buildMissingClockOutItem],
    [dashboard.unreviewedPunches, buildUnreviewedPunchItem],
    [dashboard.lateShifts, buildLateShiftItem],
    [dashboard.offlineDevices, buildOfflineDeviceItem],
  ].map(([rows, buildItem]) => rows.map(row => buildItem(t, formatters, row)));
}
