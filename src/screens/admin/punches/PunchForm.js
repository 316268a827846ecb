import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {AssociateField} from '@components/inputs/AssociateField';
import {ChipField} from '@components/inputs/ChipField';
import {JobField} from '@components/inputs/JobField';
import {FormScreen} from '@components/layout/FormScreen';
import {PUNCH_TYPES} from '@constants/punches';
import {useFormatters} from '@hooks/useFormatters';
import {formatPunch} from './punchText';
import {PunchTimeFields} from './PunchTimeFields';
import {listInstants, resolveInstant, splitInstant} from './punchTimes';
import {ReasonField} from './ReasonField';
import {usePunchForm} from './usePunchForm';

const TYPES_WITH_JOB = ['in', 'transfer'];

function buildFieldSchemas(t, timeZone) {
  const message = t('validation.required');
  return {
    associate: yup.mixed().required(message),
    time: yup
      .string()
      .required(message)
      .test(
        'exists',
        t('punches.editor.skippedTime'),
        (time, {parent}) => !time || listInstants(parent, timeZone).length > 0,
      ),
    jobId: yup
      .string()
      .nullable()
      .when('type', {is: 'transfer', then: schema => schema.required(message)}),
  };
}

function buildInitialValues(punch, defaults, {timeZone, getLocalDate}) {
  if (punch) {
    const {associate, type, jobId, punchTime} = punch;
    return {associate, type, jobId, ...splitInstant(punchTime, timeZone)};
  }
  return {
    associate: defaults?.associate ?? null,
    type: defaults?.type ?? 'in',
    jobId: defaults?.jobId ?? null,
    date: defaults?.date ?? getLocalDate(Date.now()),
    time: null,
    occurrenceIndex: 0,
  };
}

function getMode(punch) {
  if (!punch) {
    return 'add';
  }
  return punch.voided ? 'restore' : 'correct';
}

/** Corrects or restores `punch`, or else adds a punch that starts from `defaults`. */
export function PunchForm({punch, defaults}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {timeZone} = formatters;
  const mode = getMode(punch);
  const form = usePunchForm({
    punchId: punch?.id,
    initialValues: buildInitialValues(punch, defaults, formatters),
    fieldSchemas: buildFieldSchemas(t, timeZone),
    buildBody: values => ({
      associateId: punch ? undefined : values.associate.id,
      type: values.type,
      jobId: TYPES_WITH_JOB.includes(values.type) ? values.jobId : null,
      punchTime: resolveInstant(values, timeZone, punch?.punchTime),
    }),
    successMessage: t(`punches.editor.saved.${mode}`),
  });

  // On a phone the reason field can be below the visible area.
  const reasonError =
    form.getInputProps('reason').error && t('punches.editor.reasonInvalid');

  return (
    <FormScreen
      title={t(`punches.editor.${mode}`)}
      subtitle={punch?.associate.displayName}
      form={{...form, submitError: reasonError ?? form.submitError}}>
      {punch && (
        <Banner
          icon="history"
          message={t('punches.editor.original', {
            punch: formatPunch(t, formatters, punch),
          })}
        />
      )}
      <Card>
        {!punch && (
          <AssociateField
            label={t('punches.filters.associate')}
            {...form.getInputProps('associate')}
          />
        )}
        <ChipField
          label={t('punches.editor.type')}
          options={PUNCH_TYPES.map(value => ({
            value,
            label: t(`punches.types.${value}`),
          }))}
          {...form.getInputProps('type')}
        />
        <PunchTimeFields form={form} />
        {TYPES_WITH_JOB.includes(form.values.type) && (
          <JobField
            isOptional={form.values.type === 'in'}
            {...form.getInputProps('jobId')}
          />
        )}
        <ReasonField form={form} />
      </Card>
    </FormScreen>
  );
}
