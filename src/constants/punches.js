export const PUNCH_TYPES = ['in', 'out', 'breakStart', 'breakEnd', 'transfer'];

export const PUNCH_ICONS = {
  in: 'login',
  out: 'logout',
  breakStart: 'coffee-outline',
  breakEnd: 'coffee-off-outline',
  transfer: 'swap-horizontal',
};

export const PUNCH_TONES = {
  in: 'success',
  out: 'neutral',
  breakStart: 'warning',
  breakEnd: 'success',
  transfer: 'info',
};

export const STATUS_TONES = {
  off: 'neutral',
  working: 'success',
  break: 'warning',
};
