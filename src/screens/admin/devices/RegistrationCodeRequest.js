import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateRegistrationCode} from '@api/devices';
import {useSites} from '@api/sites';
import {Card} from '@components/cards/Card';
import {ErrorState} from '@components/feedback/ErrorState';
import {QueryContent} from '@components/feedback/QueryContent';
import {Skeleton} from '@components/feedback/Skeleton';
import {SiteRow} from './SiteRow';

/** Creates a code for the site that the user picks, or at once if there is only one. */
export function RegistrationCodeRequest({onCreate}) {
  const {t} = useTranslation();
  const sitesQuery = useSites();
  const mutation = useCreateRegistrationCode();
  const onlySiteId =
    sitesQuery.data?.length === 1 ? sitesQuery.data[0].id : null;

  const createCode = siteId => mutation.mutate(siteId, {onSuccess: onCreate});
  const createCodeAutomatically = useEffectEvent(createCode);
  useEffect(() => {
    if (onlySiteId) {
      createCodeAutomatically(onlySiteId);
    }
  }, [onlySiteId]);

  if (mutation.isError) {
    return (
      <ErrorState
        error={mutation.error}
        title={t('devices.code.failedTitle')}
        onRetry={() => (onlySiteId ? createCode(onlySiteId) : mutation.reset())}
      />
    );
  }
  if (onlySiteId || !mutation.isIdle) {
    return <Skeleton />;
  }
  return (
    <QueryContent query={sitesQuery}>
      {sites => (
        <Card hasRows title={t('devices.code.pickSite')}>
          {sites.map(site => (
            <SiteRow
              key={site.id}
              site={site}
              hasDivider
              onPress={() => createCode(site.id)}
            />
          ))}
        </Card>
      )}
    </QueryContent>
  );
}
