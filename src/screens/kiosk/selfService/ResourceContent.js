import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Skeleton} from '@components/feedback/Skeleton';
import {useFormatters} from '@hooks/useFormatters';
import {selectIsOnline} from '@store/kioskSlice';
import {KioskBanner} from '../common/KioskBanner';
import {KioskMessage} from '../common/KioskMessage';

/** Renders the states of an associate's cached resource, or children(data). */
export function ResourceContent({resource, children}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const isOnline = useSelector(selectIsOnline);
  if (resource.isLoading) {
    return <Skeleton />;
  }
  if (!resource.data) {
    return (
      <KioskMessage
        icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
        tone="warning"
        title={t(isOnline ? 'common.loadFailed' : 'errors.no_connection')}
        message={t('kiosk.notCached')}>
        <Button
          size="large"
          variant="outline"
          label={t('common.retry')}
          onPress={resource.refetch}
        />
      </KioskMessage>
    );
  }
  return (
    <>
      {resource.isStale && (
        <KioskBanner
          tone="warning"
          icon="cloud-off-outline"
          message={t('common.lastUpdated', {
            time: formatDateTime(resource.updatedAt),
          })}
        />
      )}
      {children(resource.data)}
    </>
  );
}
