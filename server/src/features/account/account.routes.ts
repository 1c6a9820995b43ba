import { defineRoute } from '../../http/define-route.ts';
import { respondInHandler, respondWithNoContent } from '../../http/responders.ts';
import { binarySchema } from '../files/files.schemas.ts';
import { changePasswordSchema, deleteAccountSchema } from './account.schemas.ts';
import { changePassword } from './change-password.service.ts';
import { deleteAccount } from './delete-account.service.ts';
import { readAccountExport } from './export.service.ts';
import { writeExportArchive } from './write-export-archive.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'changePassword',
    summary: 'Change the password, and revoke every other session',
    method: 'post',
    path: '/me/password',
    access: 'user',
    body: changePasswordSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user, body }) => changePassword(dependencies, user, body),
  }),
  defineRoute({
    operationId: 'exportAccount',
    summary: 'Download the records and files of the signed-in user',
    method: 'get',
    path: '/me/export',
    access: 'user',
    responder: respondInHandler({
      200: {
        description: 'An archive of data.json, the profile photo and the work files',
        content: { 'application/zip': { schema: binarySchema } },
      },
    }),
    async handler(dependencies, { user, response }) {
      const accountExport = await readAccountExport(dependencies, user.id);
      response.attachment('croquis-export.zip');
      await writeExportArchive(dependencies.fileStorage, accountExport, response);
    },
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the signed-in user with their work, and withdraw their enrollments',
    method: 'delete',
    path: '/me',
    access: 'user',
    body: deleteAccountSchema,
    responder: respondWithNoContent(),
    handler: (dependencies, { user }) => deleteAccount(dependencies, user),
  }),
];
