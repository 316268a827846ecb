import {useTranslation} from 'react-i18next';
import {useApproveTimecard, useReopenTimecard} from '@api/timecards';
import {ButtonRow} from '@components/buttons/ButtonRow';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useErrorToast} from '@hooks/useErrorToast';
import {useToast} from '@providers/ToastProvider';
import {formatHoursMinutes} from '@utils/durations';
import {listPeriodWarnings} from './approvalWarnings';

/** @param {{timecard: import('@api/timecards').TimecardDetail}} props */
export function ApprovalActions({timecard}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const runConfirmedAction = useConfirmedAction();
  const approveTimecard = useApproveTimecard();
  const reopenTimecard = useReopenTimecard();
  const {approvalStatus, exceptions, hasShiftInProgress} = timecard;
  const isChanged = approvalStatus === 'changed';

  async function sendApproval() {
    await approveTimecard.mutateAsync(timecard);
    showToast(t('timecards.approval.done', {count: 1}));
  }

  function requestApproval() {
    const warnings = [
      exceptions.length > 0 &&
        t('timecards.approval.hasExceptions', {count: exceptions.length}),
      hasShiftInProgress && t('timecards.approval.inProgress'),
      ...listPeriodWarnings(t, timecard),
    ].filter(Boolean);
    if (warnings.length === 0) {
      sendApproval().catch(showErrorToast);
      return;
    }
    runConfirmedAction(
      {
        icon: 'alert-outline',
        tone: 'warning',
        title: t('timecards.approval.title', {
          hours: formatHoursMinutes(timecard.workedSeconds),
        }),
        message: warnings.join('\n\n'),
        confirmLabel: t('timecards.approval.confirmAnyway'),
      },
      sendApproval,
    );
  }

  function confirmReopening() {
    runConfirmedAction(
      {
        icon: 'lock-open-outline',
        title: t('timecards.reopening.title'),
        message: t('timecards.reopening.message'),
        confirmLabel: t('timecards.reopening.confirm'),
      },
      async () => {
        await reopenTimecard.mutateAsync(timecard);
        showToast(t('timecards.reopening.done'));
      },
    );
  }

  return (
    <ButtonRow
      buttons={[
        timecard.approval && {
          variant: 'secondary',
          label: t(`timecards.reopening.${isChanged ? 'confirm' : 'action'}`),
          isLoading: reopenTimecard.isPending,
          onPress: confirmReopening,
        },
        approvalStatus !== 'approved' && {
          label: t(`timecards.approval.${isChanged ? 'again' : 'action'}`),
          isLoading: approveTimecard.isPending,
          onPress: requestApproval,
        },
      ]}
    />
  );
}
