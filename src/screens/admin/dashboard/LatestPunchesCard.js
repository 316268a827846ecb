import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {useFormatters} from '@hooks/useFormatters';
import {PunchRow} from '@screens/admin/punches/PunchRow';
import {PunchesLink} from './PunchesLink';

export function LatestPunchesCard({punches, style}) {
  const {t} = useTranslation();
  const {getLocalDate} = useFormatters();
  const today = getLocalDate(Date.now());
  return (
    <Card
      hasRows
      title={t('dashboard.latest.title')}
      style={style}
      action={
        <PunchesLink label={t('dashboard.latest.seeAll')} filter="all" />
      }>
      {punches.map(punch => (
        <PunchRow
          key={punch.id}
          punch={punch}
          hasDate={getLocalDate(punch.punchTime) !== today}
          hasDivider
        />
      ))}
      {punches.length === 0 && (
        <EmptyState
          icon="clock-outline"
          title={t('dashboard.latest.emptyTitle')}
          message={t('punches.empty.all.message')}
        />
      )}
    </Card>
  );
}
