import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {getErrorMessage} from '@utils/getErrorMessage';

/** Replaces the PeriodSummaryCard while `query`, from useTimecardSummary, has an error. */
export function SummaryErrorBanner({query}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      variant="caption"
      message={`${t('timecards.summaryFailed')}\n${getErrorMessage(t, query.error)}`}
      action={
        <Button
          variant="text"
          size="small"
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={() => query.refetch()}
        />
      }
    />
  );
}
