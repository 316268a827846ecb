import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {useFormatters} from '@hooks/useFormatters';
import {getErrorMessage} from '@utils/getErrorMessage';
import {Banner} from './Banner';

/** Shows when a query's refetch failed and its earlier data is on screen. */
export function StaleDataBanner({query, style}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  if (!query.isError) {
    return null;
  }
  const lastUpdated = t('common.lastUpdated', {
    time: formatDateTime(query.dataUpdatedAt),
  });
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      variant="caption"
      message={`${getErrorMessage(t, query.error)}\n${lastUpdated}`}
      style={style}
      action={
        <Button
          variant="text"
          size="small"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      }
    />
  );
}
