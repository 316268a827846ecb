import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {FormScreen} from '@components/layout/FormScreen';
import {PunchSummaryCard} from './PunchSummaryCard';
import {ReasonField} from './ReasonField';
import {usePunchForm} from './usePunchForm';

export function VoidPunchForm({punch}) {
  const {t} = useTranslation();
  const form = usePunchForm({
    punchId: punch.id,
    buildBody: () => ({voided: true}),
    successMessage: t('punches.void.done'),
  });
  return (
    <FormScreen
      title={t('punches.void.action')}
      subtitle={punch.associate.displayName}
      submitLabel={t('punches.void.action')}
      submitVariant="danger"
      form={form}>
      <PunchSummaryCard punch={punch}>
        <Banner tone="warning" message={t('punches.void.message')} />
      </PunchSummaryCard>
      <Card>
        <ReasonField form={form} />
      </Card>
    </FormScreen>
  );
}
