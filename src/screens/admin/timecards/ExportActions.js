import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isExportPending,
  useCreateExport,
  useExportProgress,
  useShareExport,
} from '@api/exports';
import {Button} from '@components/buttons/Button';
import {ButtonRow} from '@components/buttons/ButtonRow';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {getErrorMessage} from '@utils/getErrorMessage';

// The fields of a TimecardSummary that reflect a file's content.
const EXPORTED_FIELD_NAMES = [
  'regularSeconds',
  'overtimeSeconds',
  'doubleTimeSeconds',
  'approvedCount',
  'changedCount',
  'unapprovedCount',
  'withExceptionsCount',
  'inProgressCount',
];

/**
 * Creates the file of `request`, shows the progress, and shares it. The file is
 * outdated once `summary` differs from its value at the creation.
 */
export function ExportActions({request, summary}) {
  const {t} = useTranslation();
  const createExport = useCreateExport();
  const progressQuery = useExportProgress(createExport.data);
  const {shareExport, isSharing} = useShareExport();
  const [exportedSummary, setExportedSummary] = useState(null);
  const fileExport = progressQuery.data;
  const error =
    createExport.error ??
    progressQuery.error ??
    (fileExport?.failureCode && {code: fileExport.failureCode});

  function createFile() {
    setExportedSummary(summary);
    createExport.mutate(request);
  }

  if (!error && fileExport?.status === 'ready') {
    const isOutdated = EXPORTED_FIELD_NAMES.some(
      name => summary[name] !== exportedSummary[name],
    );
    return (
      <>
        <Banner
          tone={isOutdated ? 'warning' : 'success'}
          message={t(`timecards.export.${isOutdated ? 'outdated' : 'ready'}`)}
        />
        <ButtonRow
          buttons={[
            {
              variant: isOutdated ? 'secondary' : 'primary',
              icon: 'export-variant',
              label: t('timecards.export.share'),
              isLoading: isSharing,
              onPress: () => shareExport(fileExport),
            },
            isOutdated && {
              label: t('timecards.export.createAgain'),
              onPress: createFile,
            },
          ]}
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
        onPress={createFile}
      />
    </>
  );
}
