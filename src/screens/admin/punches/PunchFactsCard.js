import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {DetailRow} from '@components/cards/DetailRow';
import {useFormatters} from '@hooks/useFormatters';

/** @param {{punch: import('@api/punches').PunchDetail}} props */
export function PunchFactsCard({punch}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const values = {
    job: punch.job?.name,
    method: t(`punches.methods.${punch.method}`),
    device: punch.device?.label,
    site: punch.site?.name,
    deviceTime: punch.deviceTime && formatDateTime(punch.deviceTime),
    serverTime: formatDateTime(punch.versions[0].serverTime),
    reviewedBy: punch.reviewedBy?.email,
  };
  return (
    <Card title={t('punches.detail.facts')} hasRows>
      {Object.entries(values)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow
            key={name}
            label={t(`punches.detail.${name}`)}
            value={value}
            hasDivider
          />
        ))}
    </Card>
  );
}
