import {useTranslation} from 'react-i18next';
import {useImportAssociates, usePreviewImport} from '@api/imports';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {Screen} from '@components/layout/Screen';
import {SIZES} from '@constants/theme';
import {useAdapters} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {getErrorMessage} from '@utils/getErrorMessage';
import {ImportGuide} from './ImportGuide';
import {ImportResult} from './ImportResult';

export function ImportScreen({navigation}) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {pickSpreadsheet} = useAdapters();
  const preview = usePreviewImport();
  const submission = useImportAssociates();
  const file = preview.variables;
  const result = submission.data ?? preview.data;
  const error = submission.error ?? preview.error;

  async function chooseFile() {
    const pickedFile = await pickSpreadsheet().catch(() =>
      showToast(t('errors.import_unreadable'), 'danger'),
    );
    if (pickedFile) {
      submission.reset();
      preview.mutate(pickedFile);
    }
  }

  function submitImport() {
    submission.mutateAsync(file).catch(importError => {
      // The footer shows the error, unless the user has left the screen.
      if (!navigation.isFocused()) {
        const message = getErrorMessage(t, importError);
        showToast(t('common.notSaved', {message}), 'danger');
      }
    });
  }

  function renderActions() {
    if (submission.isSuccess) {
      return (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      );
    }
    if (!result) {
      return (
        <Button
          icon="file-upload-outline"
          label={t(
            `importing.intro.${preview.isPending ? 'reading' : 'choose'}`,
          )}
          isLoading={preview.isPending}
          onPress={chooseFile}
        />
      );
    }
    const count = result.added.count + result.updated.count;
    return (
      <>
        <Button
          label={t('importing.preview.submit', {count})}
          disabled={count === 0}
          isLoading={submission.isPending}
          onPress={submitImport}
        />
        <Button
          variant="text"
          size="small"
          label={t('importing.preview.chooseAnother')}
          disabled={submission.isPending}
          onPress={chooseFile}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('importing.title')}
      subtitle={file?.name}
      maxWidth={SIZES.form}
      footer={
        <>
          {error && (
            <Banner tone="danger" message={getErrorMessage(t, error)} />
          )}
          {renderActions()}
        </>
      }>
      {result ? (
        <ImportResult
          key={submission.isSuccess}
          result={result}
          isSaved={submission.isSuccess}
        />
      ) : (
        <ImportGuide />
      )}
    </Screen>
  );
}
