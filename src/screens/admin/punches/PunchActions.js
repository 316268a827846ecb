import {useTranslation} from 'react-i18next';
import {useReviewPunch} from '@api/punches';
import {ButtonRow} from '@components/buttons/ButtonRow';
import {useErrorToast} from '@hooks/useErrorToast';
import {useToast} from '@providers/ToastProvider';

export function PunchActions({punch, onCorrect}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const reviewPunch = useReviewPunch();
  const isReviewable = punch.needsReview || punch.shiftExceptions.length > 0;

  function markReviewed() {
    reviewPunch.mutate(punch.id, {
      onSuccess: () => showToast(t('punches.review.done', {count: 1})),
      onError: showErrorToast,
    });
  }

  return (
    <ButtonRow
      buttons={[
        {
          variant: isReviewable ? 'secondary' : 'primary',
          label: t(`punches.detail.${punch.voided ? 'restore' : 'correct'}`),
          onPress: onCorrect,
        },
        isReviewable && {
          label: t('punches.review.action'),
          isLoading: reviewPunch.isPending,
          onPress: markReviewed,
        },
      ]}
    />
  );
}
