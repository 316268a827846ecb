import {useTranslation} from 'react-i18next';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {useFormatters} from '@hooks/useFormatters';
import {formatHoursMinutes} from '@utils/durations';

/** Says who approved the timecard and when, and the approved totals if they have changed. */
export function ApprovalBanner({timecard: {approval, approvalStatus}}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  if (!approval) {
    return null;
  }
  const tone = approvalStatus === 'approved' ? 'success' : 'warning';
  const values = {
    email: approval.approvedByEmail,
    time: formatDateTime(approval.approvedAt),
    regular: formatHoursMinutes(approval.regularSeconds),
    overtime: formatHoursMinutes(approval.overtimeSeconds),
    doubleTime: formatHoursMinutes(approval.doubleTimeSeconds),
  };
  return (
    <Banner
      tone={tone}
      variant="caption"
      message={
        <>
          <AppText variant="bodyStrong" color={tone}>
            {t(`timecards.statuses.${approvalStatus}`)}
          </AppText>
          {'\n'}
          {t(`timecards.approval.${approvalStatus}Banner`, values)}
        </>
      }
    />
  );
}
