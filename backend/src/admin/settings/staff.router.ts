import { Router } from 'express';
import { createFailureThrottle } from '../../middleware/throttle.middleware.ts';
import {
  assertStaffPassword,
  deleteStaffAccount,
  listStaff,
  replaceStaffPassword,
  requireStaff,
} from '../../services/staff/staff.service.ts';
import { revokeAllStaffSessions } from '../../services/staff/staffSession.service.ts';
import { hashPassword } from '../../utils/password.ts';
import { passwordChangeSchema } from '../../validators/staff.validator.ts';
import { startSession } from '../access/staffSession.middleware.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createForm } from '../forms/formState.ts';
import { submitAction, submitForm } from '../forms/submitForm.ts';

const STAFF_PATH = '/admin/settings/staff';
const PASSWORD_PATH = '/admin/settings/password';
const MAX_PASSWORD_FAILURE_COUNT = 10;

function handleListStaff(_request: AdminRequest, response: AdminResponse): void {
  response.render('settings/staff', { accounts: listStaff(response.locals.context) });
}

function handleRevokeSessions(request: AdminRequest<'id'>, response: AdminResponse): void {
  const { context } = response.locals;
  submitAction(response, {
    redirectPath: STAFF_PATH,
    save: () => {
      const { id, name } = requireStaff(context, request.params.id);
      revokeAllStaffSessions(context, id);
      return {
        message: `${name} is signed out on every device.`,
        audit: { category: 'settings', description: `Signed ${name} out on every device` },
      };
    },
  });
}

function handleDeleteStaff(request: AdminRequest<'id'>, response: AdminResponse): void {
  const { context, staff } = response.locals;
  submitAction(response, {
    redirectPath: STAFF_PATH,
    save: () => {
      const { name } = deleteStaffAccount(context, staff, request.params.id);
      return {
        message: `${name} can no longer sign in.`,
        audit: { category: 'settings', description: `Removed the staff account of ${name}` },
      };
    },
  });
}

function handleShowPasswordForm(_request: AdminRequest, response: AdminResponse): void {
  response.render('settings/password', { form: createForm() });
}

function handleChangePassword(request: AdminRequest, response: AdminResponse): Promise<void> {
  const { context, staff } = response.locals;
  return submitForm(response, {
    schema: passwordChangeSchema,
    prepare: async ({ currentPassword, newPassword }) => {
      await assertStaffPassword(context, staff, currentPassword);
      return hashPassword(newPassword);
    },
    save: (_input, passwordHash) => {
      replaceStaffPassword(context, staff.id, passwordHash);
      startSession(context, request, staff);
      return {
        redirectPath: PASSWORD_PATH,
        message: 'Password changed. Your other devices are signed out.',
        audit: { category: 'settings', description: 'Changed their password' },
      };
    },
    fieldsByErrorCode: { INCORRECT_PASSWORD: 'currentPassword' },
    renderRefusal: (form) => response.render('settings/password', { form }),
  });
}

export function createStaffRouter(): Router {
  const passwordThrottle = createFailureThrottle(
    MAX_PASSWORD_FAILURE_COUNT,
    (_request, response) => response.locals.staff.id,
  );
  return Router()
    .get('/settings/staff', handleListStaff)
    .post('/settings/staff/:id/sign-out', handleRevokeSessions)
    .post('/settings/staff/:id/remove', handleDeleteStaff)
    .get('/settings/password', handleShowPasswordForm)
    .post('/settings/password', passwordThrottle, handleChangePassword);
}
