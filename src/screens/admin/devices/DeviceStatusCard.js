import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {DetailRow} from '@components/cards/DetailRow';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {useFormatters} from '@hooks/useFormatters';
import {DEVICE_STATE_STYLES, getDeviceState} from './deviceStates';

export function DeviceStatusCard({device}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const state = getDeviceState(device);
  const valuesByField = {
    lastSeenAt: formatDateTime(device.lastSeenAt),
    unsentCount: String(device.unsentCount),
    appVersion: device.appVersion,
    registeredAt: formatDateTime(device.registeredAt),
    ...(device.retiredAt && {retiredAt: formatDateTime(device.retiredAt)}),
  };
  return (
    <Card hasRows>
      <ListRow
        leading={<IconChip {...DEVICE_STATE_STYLES[state]} />}
        title={t(`devices.states.${state}`)}
        subtitle={t(`devices.detail.states.${state}`)}
      />
      {Object.entries(valuesByField).map(([field, value]) => (
        <DetailRow
          key={field}
          hasDivider
          label={t(`devices.detail.${field}`)}
          value={value}
        />
      ))}
    </Card>
  );
}
