import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {AppText} from '@components/display/AppText';
import {EmptyState} from '@components/feedback/EmptyState';
import {SPACING} from '@constants/theme';
import {useFormatters} from '@hooks/useFormatters';
import {createStyleHook} from '@providers/ThemeProvider';
import {buildAttentionGroups} from './attentionItems';
import {AttentionRow} from './AttentionRow';
import {PunchesLink} from './PunchesLink';
import {selectAttentionItems} from './selectAttentionItems';

const MAX_ROW_COUNT = 6;

export function AttentionCard({dashboard, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const groups = buildAttentionGroups(t, useFormatters(), dashboard);
  const items = selectAttentionItems(groups, MAX_ROW_COUNT);
  const {counts} = dashboard;
  const hiddenCount =
    counts.missingClockOutCount +
    counts.needsReviewCount +
    counts.lateCount +
    counts.offlineDeviceCount -
    items.length;
  return (
    <Card
      hasRows
      title={t('dashboard.attention.title')}
      style={style}
      action={
        counts.needsReviewCount > 0 && (
          <PunchesLink
            label={t('dashboard.attention.reviewAll')}
            filter="needsReview"
          />
        )
      }>
      {items.map(item => (
        <AttentionRow key={item.key} item={item} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="secondaryText" style={styles.more}>
          {t('dashboard.attention.more', {count: hiddenCount})}
        </AppText>
      )}
      {items.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('dashboard.attention.emptyTitle')}
          message={t('dashboard.attention.emptyMessage')}
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  more: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
}));
