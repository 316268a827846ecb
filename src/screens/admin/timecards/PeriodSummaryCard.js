import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useApproveAllTimecards} from '@api/timecards';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {createStyleHook} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';
import {formatHoursMinutes} from '@utils/durations';
import {listPeriodWarnings} from './approvalWarnings';
import {PayTotals} from './PayTotals';

/** @param {{summary: import('@api/timecards').TimecardSummary}} props */
export function PeriodSummaryCard({summary}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const approveAll = useApproveAllTimecards();
  const {approvedCount, approvableCount, changedCount} = summary;
  const pendingCount = summary.unapprovedCount + changedCount;
  const totalCount = approvedCount + pendingCount;
  const progressLabel = t('timecards.approvedProgress', {
    count: totalCount,
    approvedCount,
  });

  function confirmApproval() {
    const skippedCount = pendingCount - approvableCount;
    const paragraphs = [
      t('timecards.approval.allMessage', {
        hours: formatHoursMinutes(summary.approvableSeconds),
      }),
      skippedCount > 0 &&
        t('timecards.approval.skipped', {count: skippedCount}),
      changedCount > 0 &&
        `${t('timecards.checks.changedCount', {count: changedCount})}.`,
      ...listPeriodWarnings(t, summary),
    ];
    runConfirmedAction(
      {
        icon: 'check-all',
        title: t('timecards.approval.allTitle', {count: approvableCount}),
        message: paragraphs.filter(Boolean).join('\n\n'),
        confirmLabel: t('timecards.approval.confirm'),
      },
      async () => {
        const result = await approveAll.mutateAsync(summary);
        showToast(t('timecards.approval.done', {count: result.approvedCount}));
      },
    );
  }

  return (
    <Card>
      <PayTotals totals={summary} />
      {totalCount > 0 && (
        <Row gap={SPACING.lg}>
          <View style={styles.progress}>
            <AppText variant="label">{progressLabel}</AppText>
            <ProgressBar
              color="success"
              label={progressLabel}
              percent={(100 * approvedCount) / totalCount}
            />
          </View>
          {approvableCount > 0 && (
            <Button
              size="small"
              label={t('timecards.approval.all')}
              isLoading={approveAll.isPending}
              onPress={confirmApproval}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  progress: {flex: 1, gap: SPACING.xs},
}));
