/** @param {import('@api/schema').components['schemas']['UnsyncedDevice']} device */
export function formatDeviceName(device) {
  return `${device.label} (${device.site.name})`;
}

/** Returns the sentences that say why the hours of a timecard or summary may still change. */
export function listPeriodWarnings(t, {hasEnded, unsyncedDevices}) {
  const devices = unsyncedDevices.map(formatDeviceName).join(', ');
  return [
    !hasEnded && t('timecards.approval.notEnded'),
    devices &&
      t('timecards.approval.unsynced', {
        devices,
        count: unsyncedDevices.length,
      }),
  ].filter(Boolean);
}
