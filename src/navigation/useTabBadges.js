import {useTranslation} from 'react-i18next';
import {useReviewCount} from '@api/punches';
import {ROUTES} from '@constants/routes';

/** Returns {count, hint} by route name. `hint` states the count for screen readers. */
export function useTabBadges() {
  const {t} = useTranslation();
  const count = useReviewCount();
  return count > 0
    ? {[ROUTES.punches]: {count, hint: t('punches.review.count', {count})}}
    : {};
}
