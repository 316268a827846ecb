import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {useSaveJob} from '@api/jobs';
import {Card} from '@components/cards/Card';
import {ChipField} from '@components/inputs/ChipField';
import {SwitchField} from '@components/inputs/SwitchField';
import {TextField} from '@components/inputs/TextField';
import {FormScreen} from '@components/layout/FormScreen';
import {useApiForm} from '@hooks/useApiForm';
import {useCloseWithToast} from '@hooks/useCloseWithToast';
import {buildFieldSchema} from '@utils/fieldSchemas';
import {pickChangedFields} from '@utils/pickChangedFields';

const JOB_TYPES = ['job', 'costCenter'];

/** Edits the route parameter `job`, or creates one of the route parameter `type`. */
export function JobEditorScreen({route}) {
  const {t} = useTranslation();
  const closeWithToast = useCloseWithToast();
  const saveJob = useSaveJob();
  const {job, type = 'job'} = route.params ?? {};

  const form = useApiForm({
    initialValues: job ?? {name: '', code: '', type, active: true},
    validationSchema: yup.object({
      name: buildFieldSchema(t, 'JobCreate.name'),
      code: buildFieldSchema(t, 'JobCreate.code'),
    }),
    fieldsByErrorCode: {job_code_in_use: 'code'},
    async onSubmit(values) {
      const {name} = await saveJob.mutateAsync({
        ...pickChangedFields(values, job),
        id: job?.id,
      });
      closeWithToast(t('jobs.editor.saved', {name}));
    },
  });

  return (
    <FormScreen
      title={job?.name ?? t(`jobs.editor.newTitles.${form.values.type}`)}
      form={form}>
      <Card>
        <ChipField
          label={t('jobs.editor.type')}
          options={JOB_TYPES.map(value => ({
            value,
            label: t(`jobs.types.${value}`),
          }))}
          {...form.getInputProps('type')}
        />
        <TextField
          label={t('jobs.editor.name')}
          hint={t('jobs.editor.nameHint')}
          {...form.getInputProps('name')}
        />
        <TextField
          label={t('jobs.editor.code')}
          hint={t('jobs.editor.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.getInputProps('code')}
        />
        <SwitchField
          label={t('jobs.editor.active')}
          hint={t('jobs.editor.activeHint')}
          {...form.getInputProps('active')}
        />
      </Card>
    </FormScreen>
  );
}
