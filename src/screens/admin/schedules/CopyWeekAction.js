import {useTranslation} from 'react-i18next';
import {useCopyPreviousWeek} from '@api/shifts';
import {HeaderAction} from '@components/buttons/HeaderAction';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {addDays} from '@utils/formatters';
import {CopyReportSheet} from './CopyReportSheet';
import {useWeek} from './useWeek';

/** Copies the week before `week` into it, and shows the report. */
export function CopyWeekAction({week}) {
  const {t} = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const copyWeek = useCopyPreviousWeek();
  const previousWeek = useWeek(addDays(week.dates[0], -7));

  function confirmCopy() {
    runConfirmedAction(
      {
        icon: 'content-copy',
        title: t('schedules.copy.title'),
        message: t('schedules.copy.message', {
          source: previousWeek.label,
          target: week.label,
        }),
        confirmLabel: t('schedules.copy.confirm'),
      },
      () => copyWeek.mutateAsync(week.dates[0]),
    );
  }

  return (
    <>
      <HeaderAction
        icon="content-copy"
        label={t('schedules.copy.action')}
        isLoading={copyWeek.isPending}
        onPress={confirmCopy}
      />
      {copyWeek.data && (
        <CopyReportSheet report={copyWeek.data} onClose={copyWeek.reset} />
      )}
    </>
  );
}
