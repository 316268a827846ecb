import {buildCrudHandlers} from '../buildCrudHandlers';
import {matchesFields, matchesSearch} from '../queries';

export const jobHandlers = buildCrudHandlers({
  tableName: 'jobs',
  getSortKey: job => job.name,
  matchesQuery: (job, {query}) =>
    matchesFields(job, query, ['type', 'active']) &&
    matchesSearch(job.name, [job.code], query.search),
  uniqueField: {fieldName: 'code', errorCode: 'job_code_in_use'},
  deleteRow: (job, {database}) => database.updateRow(job, {active: false}),
});
