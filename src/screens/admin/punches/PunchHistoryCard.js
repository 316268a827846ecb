import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {useFormatters} from '@hooks/useFormatters';
import {formatPunch} from './punchText';

const EVENT_ICONS = {
  recorded: 'tablet',
  added: 'plus',
  corrected: 'pencil-outline',
  voided: 'cancel',
  restored: 'restore',
};

function getEvent(version, previousVersion) {
  if (!previousVersion) {
    return version.createdBy ? 'added' : 'recorded';
  }
  if (version.voided) {
    return 'voided';
  }
  return previousVersion.voided ? 'restored' : 'corrected';
}

/** Lists the original punch and each correction, latest first. */
export function PunchHistoryCard({versions}) {
  const {t} = useTranslation();
  const formatters = useFormatters();

  function renderVersion(version, index) {
    const event = getEvent(version, versions[index - 1]);
    return (
      <ListRow
        key={version.id}
        leading={
          <IconChip
            icon={EVENT_ICONS[event]}
            tone={version.superseded ? 'neutral' : 'info'}
          />
        }
        title={formatPunch(t, formatters, version)}
        subtitle={version.job?.name}
        hasDivider>
        {Boolean(version.reason) && <AppText>“{version.reason}”</AppText>}
        <AppText variant="caption" color="secondaryText">
          {t(`punches.history.${event}`, {
            email: version.createdBy?.email,
            time: formatters.formatDateTime(version.serverTime),
          })}
        </AppText>
      </ListRow>
    );
  }

  return (
    <Card title={t('punches.history.title')} hasRows>
      {versions.map(renderVersion).reverse()}
    </Card>
  );
}
