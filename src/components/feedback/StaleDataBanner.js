import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {IconButton} from '@components/buttons/IconButton';
import {useFormatters} from '@hooks/useFormatters';
import {useLayout} from '@hooks/useLayout';
import {getErrorMessage} from '@utils/getErrorMessage';
import {Banner} from './Banner';

/** Shows when a query's refetch failed and its earlier data is on screen. */
export function StaleDataBanner({query, style}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {isWide} = useLayout();
  if (!query.isError) {
    return null;
  }
  const lastUpdated = t('common.lastUpdated', {
    time: formatDateTime(query.dataUpdatedAt),
  });
  const retryProps = {label: t('common.retry'), onPress: () => query.refetch()};
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      variant="caption"
      message={`${getErrorMessage(t, query.error)}\n${lastUpdated}`}
      style={style}
      action={
        isWide ? (
          <Button variant="text" size="small" {...retryProps} />
        ) : (
          <IconButton icon="refresh" color="primaryText" {...retryProps} />
        )
      }
    />
  );
}
