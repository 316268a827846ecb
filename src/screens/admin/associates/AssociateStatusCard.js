import {useTranslation} from 'react-i18next';
import {useLatestAssociate} from '@api/associates';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {STATUS_TONES} from '@constants/punches';
import {ROUTES} from '@constants/routes';
import {useFormatters} from '@hooks/useFormatters';
import {useOpenTab} from '@hooks/useOpenTab';
import {joinDetails} from '@utils/joinDetails';

const STATUS_ICONS = {
  working: 'account-check-outline',
  break: 'coffee-outline',
  off: 'account-outline',
  inactive: 'account-off-outline',
};

export function AssociateStatusCard({associate, isSaving, onReactivate}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const openTab = useOpenTab();
  const latest = useLatestAssociate(associate);
  const {id, displayName, active, currentJob, shiftStartedAt, lastPunchTime} =
    latest;
  const status = active ? latest.status : 'inactive';

  function describeStatus() {
    if (!active) {
      return t('associates.status.inactive');
    }
    if (status !== 'off') {
      return t('associates.status.since', {
        time: formatDateTime(shiftStartedAt),
      });
    }
    return lastPunchTime
      ? t('associates.status.lastPunch', {time: formatDateTime(lastPunchTime)})
      : t('associates.status.noPunches');
  }

  return (
    <Card hasRows>
      <ListRow
        leading={
          <IconChip
            icon={STATUS_ICONS[status]}
            tone={STATUS_TONES[status] ?? 'neutral'}
          />
        }
        title={joinDetails([t(`statuses.${status}`), currentJob?.name])}
        subtitle={describeStatus()}
        trailing={
          !active && (
            <Button
              size="small"
              label={t('associates.status.reactivate')}
              isLoading={isSaving}
              onPress={onReactivate}
            />
          )
        }
      />
      <ListRow
        hasDivider
        leading={<IconChip icon="clock-outline" />}
        title={t('associates.status.punches')}
        subtitle={t('associates.status.punchesHint')}
        onPress={() => openTab(ROUTES.punches, {associate: {id, displayName}})}
      />
    </Card>
  );
}
