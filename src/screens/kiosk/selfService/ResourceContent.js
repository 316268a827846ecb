import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {Skeleton} from '@components/feedback/Skeleton';
import {useFormatters} from '@hooks/useFormatters';
import {KioskMessage} from '../common/KioskMessage';

/** Renders the states of an associate's cached resource, or children(data). */
export function ResourceContent({resource, children}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  if (resource.isLoading) {
    return <Skeleton />;
  }
  if (!resource.data) {
    return (
      <KioskMessage
        icon="cloud-off-outline"
        tone="warning"
        title={t('errors.no_connection')}
        message={t('kiosk.notCached')}>
        <Button
          size="large"
          label={t('common.retry')}
          onPress={resource.refetch}
        />
      </KioskMessage>
    );
  }
  return (
    <>
      {resource.isStale && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          variant="bodyStrong"
          message={t('common.lastUpdated', {
            time: formatDateTime(resource.updatedAt),
          })}
        />
      )}
      {children(resource.data)}
    </>
  );
}
