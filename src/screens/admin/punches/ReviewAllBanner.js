import {useTranslation} from 'react-i18next';
import {
  usePunchesLoadedAt,
  useReviewCount,
  useReviewMatchingPunches,
} from '@api/punches';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {useConfirmedAction} from '@hooks/useConfirmedAction';
import {useToast} from '@providers/ToastProvider';

/** Offers to mark the punches of the list on screen as reviewed. */
export function ReviewAllBanner({filter}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const runConfirmedAction = useConfirmedAction();
  const reviewMatchingPunches = useReviewMatchingPunches();
  const count = useReviewCount(filter);
  const loadedAt = usePunchesLoadedAt(filter);

  // The closure keeps loadedAt as of the press, however the list changes behind the sheet.
  function confirmReview() {
    runConfirmedAction(
      {
        icon: 'check-all',
        title: t('punches.review.allTitle', {count}),
        message: t('punches.review.allMessage'),
        confirmLabel: t('punches.review.allConfirm'),
      },
      async () => {
        const result = await reviewMatchingPunches.mutateAsync({
          ...filter,
          loadedAt,
        });
        if (result.shiftExceptionCount > 0) {
          const values = {count: result.shiftExceptionCount};
          showToast(t('punches.review.skipped', values), 'info');
        } else {
          showToast(t('punches.review.done', {count: result.count}));
        }
      },
    );
  }

  if (count === 0 || !loadedAt) {
    return null;
  }
  return (
    <Banner
      icon="flag-outline"
      message={t('punches.review.count', {count})}
      action={
        <Button
          variant="text"
          size="small"
          label={t('punches.review.allAction')}
          isLoading={reviewMatchingPunches.isPending}
          onPress={confirmReview}
        />
      }
    />
  );
}
