import {useTranslation} from 'react-i18next';
import {useReviewPunch} from '@api/punches';
import {Button} from '@components/buttons/Button';
import {Row} from '@components/layout/Row';
import {useErrorToast} from '@hooks/useErrorToast';
import {createStyleHook} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';

export function PunchActions({punch, onCorrect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const reviewPunch = useReviewPunch();

  function markReviewed() {
    reviewPunch.mutate(punch.id, {
      onSuccess: () => showToast(t('punches.review.done', {count: 1})),
      onError: showErrorToast,
    });
  }

  return (
    <Row>
      <Button
        variant={punch.needsReview ? 'secondary' : 'primary'}
        label={t(`punches.detail.${punch.voided ? 'restore' : 'correct'}`)}
        style={styles.button}
        onPress={onCorrect}
      />
      {punch.needsReview && (
        <Button
          label={t('punches.review.action')}
          isLoading={reviewPunch.isPending}
          style={styles.button}
          onPress={markReviewed}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(() => ({
  button: {flexGrow: 1, flexShrink: 1},
}));
