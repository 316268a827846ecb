import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {PUNCH_ICONS, PUNCH_TONES} from '@constants/punches';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useFormatters} from '@hooks/useFormatters';
import {getPunchTime} from '@kiosk/buildPunches';
import {useKiosk} from '@providers/KioskProvider';
import {joinDetails} from '@utils/joinDetails';

/** @param {{records: import('@kiosk/createPunchQueue').PunchRecord[]}} props */
export function PunchRecordCard({title, records}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const {queue} = useKiosk().runtime;

  function confirmRemoval(record) {
    runConfirmedAction(
      {
        icon: 'trash-can-outline',
        title: t('kiosk.status.removal.title'),
        message: t('kiosk.status.removal.message'),
        confirmLabel: t('kiosk.status.removal.action'),
        isDestructive: true,
      },
      () => queue.removeRecords([record]),
    );
  }

  function renderRecord(record) {
    const {punch, rejectReason, isStored} = record;
    return (
      <ListRow
        key={punch.id}
        hasDivider
        leading={
          <IconChip
            icon={PUNCH_ICONS[punch.type]}
            tone={PUNCH_TONES[punch.type]}
          />
        }
        title={record.displayName}
        subtitle={joinDetails([
          t(`punchTypes.${punch.type}`),
          formatDateTime(getPunchTime(punch)),
        ])}
        trailing={
          rejectReason &&
          !isStored && (
            <IconButton
              icon="trash-can-outline"
              color="danger"
              label={t('kiosk.status.removal.action')}
              onPress={() => confirmRemoval(record)}
            />
          )
        }>
        {rejectReason && (
          <AppText
            variant="caption"
            color={isStored ? 'secondaryText' : 'danger'}>
            {t([
              `kiosk.status.reasons.${rejectReason}`,
              'kiosk.status.reasons.unknown',
            ])}{' '}
            {t(isStored ? 'kiosk.status.stored' : 'kiosk.status.notStored')}
          </AppText>
        )}
      </ListRow>
    );
  }

  return (
    records.length > 0 && (
      <Card hasRows title={title}>
        {records.map(renderRecord)}
      </Card>
    )
  );
}
