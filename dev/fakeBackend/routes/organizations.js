import {buildCrudHandlers} from '../buildCrudHandlers';
import {createConflictError, createValidationError} from '../errors';
import {listDevices} from './devices';

function updateSettings({organization, body}) {
  const settings = {...organization.settings, ...body};
  if (!settings.allowBadge && !settings.allowQr && !settings.allowHid) {
    throw createValidationError({
      allowBadge: 'allowBadge, allowQr or allowHid must be true',
    });
  }
  organization.settings = settings;
  return settings;
}

function deleteSite({id}, context) {
  const {sites} = context.organization;
  if (sites.size === 1) {
    throw createConflictError('last_site', `Site ${id} is the only site`);
  }
  if (listDevices(context).some(device => device.siteId === id)) {
    throw createConflictError('site_in_use', `Site ${id} has devices`);
  }
  sites.delete(id);
}

export const organizationHandlers = {
  'GET /settings': ({organization}) => organization.settings,
  'PATCH /settings': updateSettings,
  ...buildCrudHandlers({
    tableName: 'sites',
    getSortKey: site => site.name,
    uniqueField: {fieldName: 'name', errorCode: 'site_name_in_use'},
    deleteRow: deleteSite,
  }),
};
