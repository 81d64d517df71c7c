import {randomUUID} from 'node:crypto';
import {MAX_PHOTO_BYTES, idField} from '@roostline/core/records/fields';
import {toPhotoUrl} from '@roostline/core/records/photos';
import {type NextFunction, type Request, type Response, Router} from 'express';
import multer, {MulterError} from 'multer';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {HttpError, createNotFoundError} from '../http/HttpError';
import {parseIdParameter} from '../http/parseIdParameter';
import {parseInput} from '../http/parseInput';
import {runRiderTransaction} from '../records/changeLog';
import {reencodePhoto} from './reencodePhoto';

/** A caller-supplied `id` makes a retried upload idempotent. */
const uploadFieldsSchema = z.object({id: idField.default(randomUUID)});

const readMultipart = multer({
  limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 100},
}).single('file');

function parseUpload(request: Request, response: Response, next: NextFunction): void {
  readMultipart(request, response, (error: unknown) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new HttpError(413, 'too_large', 'That photo is over 10 MB.'));
    } else {
      next(
        error && new HttpError(400, 'invalid_input', 'file: the multipart body could not be read.'),
      );
    }
  });
}

export function createMediaRouter({database, mediaStore, clock}: ServerContext): Router {
  return Router()
    .post('/media', parseUpload, async (request, response) => {
      const {id} = parseInput(uploadFieldsSchema, request.body);
      if (!request.file) {
        throw new HttpError(400, 'invalid_input', 'file: attach one photo as multipart form data.');
      }
      const jpeg = await reencodePhoto(request.file.buffer);
      await runRiderTransaction(
        database,
        response.locals.userId,
        async ({ownerId, transaction}) => {
          const rows = await database.runQuery(
            `INSERT INTO media VALUES ($id, $ownerId, $sizeBytes, $createdAt)
           ON CONFLICT (id) DO UPDATE SET size_bytes = $sizeBytes WHERE media.owner_id = $ownerId
           RETURNING 1`,
            {id, ownerId, sizeBytes: jpeg.length, createdAt: new Date(clock.now())},
            transaction,
          );
          if (rows.length === 0) {
            throw createNotFoundError('That photo');
          }
          await mediaStore.writePhoto(ownerId, id, jpeg);
        },
      );
      response.status(201).json({id, url: toPhotoUrl(id)});
    })
    .get('/media/:id', async (request, response) => {
      const key = {id: parseIdParameter(request), ownerId: response.locals.userId};
      const rows = await database.runQuery(
        'SELECT 1 FROM media WHERE id = $id AND owner_id = $ownerId',
        key,
      );
      if (rows.length === 0) {
        throw createNotFoundError('That photo');
      }
      const jpeg = await mediaStore.readPhoto(key.ownerId, key.id);
      response.type('jpeg').send(jpeg);
    });
}
