import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {Pill} from '@components/display/Pill';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SIZES} from '@constants/theme';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useFormatters} from '@hooks/useFormatters';
import {useKiosk} from '@providers/KioskProvider';
import {useAdapters} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {selectKioskStatus, unregisterDevice} from '@store/kioskSlice';
import {PunchRecordCard} from './PunchRecordCard';
import {ReaderTestCard} from './ReaderTestCard';

const MAX_LISTED_UNSENT_COUNT = 50;
const OFFSET_UNITS = [
  ['days', 86_400],
  ['hours', 3600],
  ['minutes', 60],
  ['seconds', 1],
];

function formatClockOffset(t, offsetMs) {
  const seconds = Math.abs(offsetMs) / 1000;
  const [unit, unitSeconds] =
    OFFSET_UNITS.find(([, size]) => seconds >= 2 * size) ?? [];
  if (!unit) {
    return t('kiosk.status.offset.none');
  }
  const amount = t(`kiosk.status.offset.${unit}`, {
    amount: Math.round(seconds / unitSeconds),
  });
  return t(
    offsetMs > 0 ? 'kiosk.status.offset.behind' : 'kiosk.status.offset.ahead',
    {amount},
  );
}

export function DeviceStatusScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const {formatDateTime} = useFormatters();
  const {deviceInfo} = useAdapters();
  const {queue, clock, synchronize} = useKiosk().runtime;
  const {isOnline, unsentCount, rejectedCount, catalog} =
    useSelector(selectKioskStatus);
  const [isSynchronizing, setIsSynchronizing] = useState(false);
  const values = {
    lastSync: catalog ? formatDateTime(catalog.serverTime) : '–',
    clockOffset: formatClockOffset(t, clock.getReading().offsetMs),
    unsent: unsentCount,
    rejected: rejectedCount,
    appVersion: deviceInfo.getAppVersion(),
  };

  async function synchronizeNow() {
    setIsSynchronizing(true);
    const isSynchronized = await queue
      .requeueUnstoredPunches()
      .then(synchronize, () => false);
    setIsSynchronizing(false);
    showToast(
      t(
        isSynchronized
          ? 'kiosk.status.synchronized'
          : 'kiosk.status.syncFailed',
      ),
      isSynchronized ? 'success' : 'danger',
    );
  }

  function confirmUnregistration() {
    runConfirmedAction(
      {
        icon: 'link-variant-off',
        title: t('kiosk.status.unregister.title'),
        message: t('kiosk.status.unregister.message'),
        confirmLabel: t('kiosk.status.unregister.action'),
        isDestructive: true,
      },
      () => dispatch(unregisterDevice()),
    );
  }

  return (
    <Screen
      title={t('kiosk.status.title')}
      subtitle={catalog?.siteName}
      maxWidth={SIZES.form}
      footer={
        <Button
          icon="sync"
          label={t('kiosk.status.syncNow')}
          isLoading={isSynchronizing}
          onPress={synchronizeNow}
        />
      }>
      <ScrollContent maxWidth={SIZES.form}>
        <Card hasRows>
          <ListRow
            title={t('kiosk.status.connection')}
            trailing={
              <Pill
                hasDot
                tone={isOnline ? 'success' : 'warning'}
                label={t(
                  isOnline ? 'kiosk.status.online' : 'kiosk.status.offline',
                )}
              />
            }
          />
          {Object.entries(values).map(([key, value]) => (
            <ListRow
              key={key}
              hasDivider
              title={t(`kiosk.status.${key}`)}
              trailing={<AppText color="secondaryText">{value}</AppText>}
            />
          ))}
        </Card>
        <PunchRecordCard
          title={t('kiosk.status.rejected')}
          records={queue.listRecords('rejected').reverse()}
        />
        <PunchRecordCard
          title={t('kiosk.status.unsent')}
          records={queue
            .listRecords('queued')
            .slice(0, MAX_LISTED_UNSENT_COUNT)}
        />
        <ReaderTestCard />
        <Button
          variant="dangerOutline"
          icon="link-variant-off"
          label={t('kiosk.status.unregister.action')}
          onPress={confirmUnregistration}
        />
      </ScrollContent>
    </Screen>
  );
}
