import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {Pill} from '@components/display/Pill';
import {useFormatters} from '@hooks/useFormatters';
import {joinDetails} from '@utils/joinDetails';
import {
  DEVICE_STATE_STYLES,
  formatRegistrationCode,
  getDeviceState,
} from './deviceStates';

/** @param {{device: import('@api/devices').Device}} props */
export function DeviceRow({device, onPress}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const {label, site, unusedCode, lastSeenAt, appVersion, unsentCount} = device;
  const state = getDeviceState(device);
  const {icon, tone} = DEVICE_STATE_STYLES[state];
  const activity = unusedCode
    ? t('devices.row.code', {code: formatRegistrationCode(unusedCode.code)})
    : t('devices.row.lastSeen', {time: formatRelativeTime(lastSeenAt)});
  return (
    <ListRow
      leading={<IconChip icon={icon} tone={tone} />}
      title={label ?? t('devices.newTablet')}
      subtitle={joinDetails([site.name, appVersion && `v${appVersion}`])}
      pill={<Pill label={t(`devices.states.${state}`)} tone={tone} />}
      hasChevron={false}
      onPress={onPress}>
      <AppText variant="caption" color="secondaryText">
        {activity}
      </AppText>
      {unsentCount > 0 && (
        <AppText variant="label" color="warning">
          {t('devices.row.unsent', {count: unsentCount})}
        </AppText>
      )}
    </ListRow>
  );
}
