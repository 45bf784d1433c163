import { errorCodes } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  BACKUP_CONTENT_TYPE,
  BACKUP_METADATA_PATH,
  BACKUP_PATH,
  backupMetadataSchema,
  backupRevisionQuerySchema,
  backupUploadQuerySchema,
  MAX_BACKUP_BYTES,
} from '@sonnensoll/core/account';

import type { AccountContext } from '../accounts/accountContext';
import { AccountError } from '../accounts/AccountError';
import { getSession } from '../accounts/sessions';
import {
  deleteBackup,
  readBackup,
  readBackupMetadata,
  writeBackup,
} from './backupStore';

const ciphertextSchema = z.custom<Buffer>(
  body => Buffer.isBuffer(body) && body.length > 0,
  'must not be empty',
);

export const backupRoutes: FastifyPluginCallbackZod<AccountContext> = (
  app,
  context,
  done,
) => {
  const { database } = context;

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    BACKUP_CONTENT_TYPE,
    { parseAs: 'buffer' },
    (_request, body, onParsed) => onParsed(null, body),
  );

  // An error thrown here goes on to the parent scope's handler.
  app.setErrorHandler(error => {
    if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
      throw new AccountError(
        'backup_too_large',
        `the body exceeds ${MAX_BACKUP_BYTES} bytes`,
      );
    }
    throw error;
  });

  app.put(
    BACKUP_PATH,
    {
      bodyLimit: MAX_BACKUP_BYTES,
      decompress: false,
      schema: {
        querystring: backupUploadQuerySchema,
        body: ciphertextSchema,
        response: { 200: backupMetadataSchema },
      },
    },
    request =>
      writeBackup(context, getSession(request), request.query, request.body),
  );

  app.get(
    BACKUP_METADATA_PATH,
    { schema: { response: { 200: backupMetadataSchema } } },
    request => readBackupMetadata(database, getSession(request).account.uid),
  );

  app.get(
    BACKUP_PATH,
    { compress: false, schema: { querystring: backupRevisionQuerySchema } },
    async (request, reply) => {
      const { uid } = getSession(request).account;
      const { revision } = request.query;
      const ciphertext = await readBackup(database, uid, revision);
      return reply.type(BACKUP_CONTENT_TYPE).send(ciphertext);
    },
  );

  app.delete(
    BACKUP_PATH,
    { schema: { querystring: backupRevisionQuerySchema } },
    async (request, reply) => {
      await deleteBackup(database, getSession(request), request.query.revision);
      return reply.code(204).send();
    },
  );

  done();
};
