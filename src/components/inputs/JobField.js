import {useTranslation} from 'react-i18next';
import {useAllJobs} from '@api/jobs';
import {getErrorMessage} from '@utils/getErrorMessage';
import {SelectField} from './SelectField';

function buildJobOption(t, job) {
  const type = job.active
    ? t(`jobs.types.${job.type}`)
    : t('statuses.inactive');
  return {value: job.id, label: job.name, description: `${job.code} · ${type}`};
}

/**
 * Selects an active job or cost center. The value is a job id or null; with
 * `isOptional`, null is offered as "No job".
 */
export function JobField({value, isOptional, error, ...fieldProps}) {
  const {t} = useTranslation();
  const query = useAllJobs();
  const jobOptions = (query.data ?? [])
    .filter(job => job.active || job.id === value)
    .map(job => buildJobOption(t, job));
  const nullOptions = isOptional ? [{value: null, label: t('jobs.none')}] : [];
  const loadError = query.isLoadingError && getErrorMessage(t, query.error);
  return (
    <SelectField
      label={t('jobs.types.job')}
      placeholder={query.isPending ? t('common.loading') : undefined}
      options={[...nullOptions, ...jobOptions]}
      value={value}
      error={error || loadError}
      {...fieldProps}
    />
  );
}
