import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {useFormatters} from '@hooks/useFormatters';
import {formatDeviceName} from './approvalWarnings';

export function UnsyncedDevicesCard({devices}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  if (devices.length === 0) {
    return null;
  }

  function describeDevice({unsentCount, lastSeenAt}) {
    const notes = [
      unsentCount > 0 && t('devices.row.unsent', {count: unsentCount}),
      lastSeenAt
        ? t('devices.row.lastSeen', {time: formatDateTime(lastSeenAt)})
        : t('timecards.devices.neverSeen'),
    ];
    return notes.filter(Boolean).join('\n');
  }

  return (
    <Card hasRows title={t('timecards.devices.title')}>
      {devices.map(device => (
        <ListRow
          key={device.id}
          hasDivider
          leading={<IconChip icon="cloud-off-outline" tone="warning" />}
          title={formatDeviceName(device)}>
          <AppText variant="caption" color="secondaryText">
            {describeDevice(device)}
          </AppText>
        </ListRow>
      ))}
    </Card>
  );
}
