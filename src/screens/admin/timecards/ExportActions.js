import {useTranslation} from 'react-i18next';
import {
  isExportPending,
  useCreateExport,
  useExportProgress,
  useShareExport,
} from '@api/exports';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {getErrorMessage} from '@utils/getErrorMessage';

/** Creates the file of `request`, shows the progress, and shares it. */
export function ExportActions({request}) {
  const {t} = useTranslation();
  const createExport = useCreateExport();
  const progressQuery = useExportProgress(createExport.data);
  const {shareExport, isSharing} = useShareExport();
  const fileExport = progressQuery.data;
  const error =
    createExport.error ??
    progressQuery.error ??
    (fileExport?.failureCode && {code: fileExport.failureCode});

  if (!error && fileExport?.status === 'ready') {
    return (
      <>
        <Banner tone="success" message={t('timecards.export.ready')} />
        <Button
          icon="export-variant"
          label={t('timecards.export.share')}
          isLoading={isSharing}
          onPress={() => shareExport(fileExport)}
        />
      </>
    );
  }
  if (!error && isExportPending(fileExport)) {
    const percent = fileExport.progressPercent;
    const label = t(`timecards.export.${fileExport.status}`, {percent});
    return (
      <>
        <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
          {label}
        </AppText>
        <ProgressBar label={label} percent={percent} />
      </>
    );
  }
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(t, error)} />}
      <Button
        label={t('timecards.export.create')}
        isLoading={createExport.isPending}
        onPress={() => createExport.mutate(request)}
      />
    </>
  );
}
