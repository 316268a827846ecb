import {getRow, listRows} from './database';
import {createConflictError} from './errors';
import {buildPage, sortRows} from './queries';

/**
 * Returns the handlers of a table's collection and item routes. Only those that
 * the OpenAPI document declares are reachable.
 *
 * @param {object} options
 * @param {string} options.tableName For example 'jobs', for /jobs and /jobs/{job_id}.
 * @param {(row) => string} options.getSortKey
 * @param {(row, context) => boolean} [options.matchesQuery]
 * @param {(row, context) => object} [options.expandRow] Adds related rows to a response.
 * @param {{fieldName: string, errorCode: string}} [options.uniqueField] Ignores case.
 * @param {(values, context, storedRow?) => object | void} [options.prepareRow] Throws if
 *   `values`, the row after the write, is invalid. May return further fields to store.
 * @param {(values, context) => object} [options.createRow]
 * @param {(row, context) => object | void} [options.deleteRow]
 * @returns {Record<string, import('./createFakeBackend').Handler>}
 */
export function buildCrudHandlers({
  tableName,
  getSortKey,
  matchesQuery = () => true,
  expandRow = row => row,
  uniqueField,
  prepareRow,
  createRow = (values, {database, organization}) =>
    database.insertRow(organization, tableName, values),
  deleteRow = (row, {organization}) => organization[tableName].delete(row.id),
}) {
  const itemPath = `/${tableName}/{${tableName.slice(0, -1)}_id}`;
  const getRequestedRow = ({organization, id}) =>
    getRow(organization, tableName, id);

  function assertUnique(values, organization, {fieldName, errorCode}) {
    const value = values[fieldName];
    const isInUse = listRows(organization, tableName).some(
      row =>
        row.id !== values.id &&
        row[fieldName].toUpperCase() === value.toUpperCase(),
    );
    if (isInUse) {
      throw createConflictError(
        errorCode,
        `${fieldName} ${value} belongs to another row of ${tableName}`,
      );
    }
  }

  function saveRow(context, storedRow) {
    const values = {...storedRow, ...context.body};
    if (uniqueField) {
      assertUnique(values, context.organization, uniqueField);
    }
    Object.assign(values, prepareRow?.(values, context, storedRow));
    const row = storedRow
      ? context.database.updateRow(storedRow, values)
      : createRow(values, context);
    return expandRow(row, context);
  }

  function getPage(context) {
    const rows = listRows(context.organization, tableName)
      .map(row => expandRow(row, context))
      .filter(row => matchesQuery(row, context));
    return buildPage(sortRows(rows, getSortKey), context.query);
  }

  return {
    [`GET /${tableName}`]: getPage,
    [`POST /${tableName}`]: context => saveRow(context),
    [`GET ${itemPath}`]: context =>
      expandRow(getRequestedRow(context), context),
    [`PATCH ${itemPath}`]: context =>
      saveRow(context, getRequestedRow(context)),
    [`DELETE ${itemPath}`]: context =>
      deleteRow(getRequestedRow(context), context),
  };
}
