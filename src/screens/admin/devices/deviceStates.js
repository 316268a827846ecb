export const DEVICE_STATE_STYLES = {
  online: {icon: 'tablet', tone: 'success'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  pending: {icon: 'timer-sand', tone: 'info'},
  retired: {icon: 'cancel', tone: 'neutral'},
};

/**
 * @param {import('@api/devices').Device} device
 * @returns {keyof typeof DEVICE_STATE_STYLES}
 */
export function getDeviceState({status, isOnline}) {
  if (status === 'active') {
    return isOnline ? 'online' : 'offline';
  }
  return status;
}

export function formatRegistrationCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
