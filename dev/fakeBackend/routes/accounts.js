import {ApiError} from '@api/ApiError';
import {buildCrudHandlers} from '../buildCrudHandlers';
import {listRows} from '../database';
import {createConflictError, createUnauthorizedError} from '../errors';

function findAdmin(database, email) {
  return database
    .listAllRows('admins')
    .find(admin => admin.email === email.toLowerCase());
}

export function createAdmin({email, password, role}, {database, organization}) {
  if (findAdmin(database, email)) {
    throw createConflictError(
      'email_in_use',
      `email ${email} belongs to another administrator`,
    );
  }
  return database.insertRow(organization, 'admins', {
    orgId: organization.id,
    email: email.toLowerCase(),
    password,
    role,
  });
}

function createSession(database, admin) {
  const {organization} = admin;
  const session = database.insertRow(organization, 'sessions', {admin});
  const grant = {organization, admin, session};
  return {
    admin,
    accessToken: database.createToken('adminToken', grant),
    refreshToken: database.createToken('refreshToken', grant),
  };
}

function revokeSessions(admin, keptSession) {
  listRows(admin.organization, 'sessions')
    .filter(session => session.admin === admin && session !== keptSession)
    .forEach(session => (session.isRevoked = true));
}

function signUp({database, body}) {
  const organization = database.createOrganization({
    name: body.organizationName,
    timeZone: body.timeZone,
    defaultLanguage: body.defaultLanguage ?? 'en',
  });
  return createSession(
    database,
    createAdmin({...body, role: 'owner'}, {database, organization}),
  );
}

function signIn({database, body}) {
  const admin = findAdmin(database, body.email);
  if (admin?.password !== body.password) {
    throw createUnauthorizedError(
      'invalid_credentials',
      'email and password do not match',
    );
  }
  return createSession(database, admin);
}

function changePassword({admin, session, body}) {
  if (body.currentPassword !== admin.password) {
    throw new ApiError(403, {
      code: 'wrong_password',
      message: 'currentPassword does not match',
    });
  }
  admin.password = body.newPassword;
  revokeSessions(admin, session);
}

/** Throws unless the caller is an owner, and an owner remains once `id` has `role`. */
function validateRoleChange({id, role}, {admin, organization}) {
  if (admin.role !== 'owner') {
    const message = `The role of administrator ${admin.id} is not owner`;
    throw new ApiError(403, {code: 'owner_required', message});
  }
  const hasOtherOwner = listRows(organization, 'admins').some(
    other => other.id !== id && other.role === 'owner',
  );
  if (role !== 'owner' && !hasOtherOwner) {
    throw createConflictError(
      'last_owner',
      `Administrator ${id} is the only owner`,
    );
  }
}

export const accountHandlers = {
  'POST /auth/signup': signUp,
  'POST /auth/login': signIn,
  'POST /auth/refresh': ({database, organization, admin, session}) => ({
    accessToken: database.createToken('adminToken', {
      organization,
      admin,
      session,
    }),
  }),
  'POST /auth/logout': ({session}) => (session.isRevoked = true),
  'GET /account': ({admin}) => admin,
  'POST /account/password': changePassword,
  ...buildCrudHandlers({
    tableName: 'admins',
    getSortKey: admin => admin.email,
    prepareRow: validateRoleChange,
    createRow: createAdmin,
    deleteRow(admin, context) {
      validateRoleChange({id: admin.id, role: null}, context);
      revokeSessions(admin);
      context.organization.admins.delete(admin.id);
    },
  }),
};
