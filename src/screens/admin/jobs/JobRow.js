import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {IconChip} from '@components/display/IconChip';
import {Pill} from '@components/display/Pill';

export const TYPE_ICONS = {job: 'briefcase-outline', costCenter: 'domain'};

/** @param {{job: import('@api/jobs').Job}} props */
export function JobRow({job, onPress}) {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={
        <IconChip
          icon={TYPE_ICONS[job.type]}
          tone={job.active ? 'info' : 'neutral'}
        />
      }
      title={job.name}
      subtitle={`${job.code} · ${t(`jobs.types.${job.type}`)}`}
      pill={!job.active && <Pill label={t('statuses.inactive')} />}
      onPress={onPress}
    />
  );
}
