export const ROUTES = {
  // Setup
  registerDevice: 'RegisterDevice',
  signIn: 'SignIn',
  createOrganization: 'CreateOrganization',
  resetPassword: 'ResetPassword',

  // Admin tabs
  adminTabs: 'AdminTabs',
  dashboard: 'Dashboard',
  associates: 'Associates',
  schedules: 'Schedules',
  punches: 'Punches',
  timecards: 'Timecards',
  jobs: 'Jobs',
  questions: 'Questions',
  devices: 'Devices',
  settings: 'Settings',
  more: 'More',

  // Admin stack
  associateEditor: 'AssociateEditor',
  associateImport: 'AssociateImport',

  lateAssociates: 'LateAssociates',
  punchDetail: 'PunchDetail',
  punchEditor: 'PunchEditor',

  shiftEditor: 'ShiftEditor',
  jobEditor: 'JobEditor',
  questionEditor: 'QuestionEditor',

  timecardDetail: 'TimecardDetail',
  timecardExport: 'TimecardExport',
  paySettings: 'PaySettings',

  deviceDetail: 'DeviceDetail',
  registrationCode: 'RegistrationCode',
  sites: 'Sites',

  organizationSettings: 'OrganizationSettings',
  kioskSettings: 'KioskSettings',
  administrators: 'Administrators',
  administratorEditor: 'AdministratorEditor',
  changePassword: 'ChangePassword',

  deviceStatus: 'DeviceStatus',
};

// On a phone, the other tabs are listed under More.
export const PHONE_TAB_ROUTES = [
  ROUTES.dashboard,
  ROUTES.associates,
  ROUTES.schedules,
  ROUTES.punches,
  ROUTES.more,
];

export const TAB_ICONS = {
  [ROUTES.dashboard]: 'view-dashboard-outline',
  [ROUTES.associates]: 'account-multiple-outline',
  [ROUTES.schedules]: 'calendar-month-outline',
  [ROUTES.punches]: 'clock-outline',
  [ROUTES.timecards]: 'file-table-outline',
  [ROUTES.jobs]: 'briefcase-outline',
  [ROUTES.questions]: 'help-circle-outline',
  [ROUTES.devices]: 'tablet',
  [ROUTES.settings]: 'cog-outline',
  [ROUTES.more]: 'dots-horizontal',
};

// The kiosk shows one of these at a time and keeps no history.
export const KIOSK_SCREENS = {
  idle: 'idle',
  qrScan: 'qrScan',
  adminUnlock: 'adminUnlock',
  action: 'action',
  missedPunch: 'missedPunch',
  earlyBreak: 'earlyBreak',
  transfer: 'transfer',
  attestation: 'attestation',
  photo: 'photo',
  confirmation: 'confirmation',
  schedule: 'schedule',
  hours: 'hours',
  qrCode: 'qrCode',
};
