import type { Readable } from 'node:stream';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { ApiError } from '../../http/api-error.ts';
import { isSystemError } from '../../system-errors.ts';

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024 };

/** The parser reports a malformed or interrupted body with plain errors. */
function convertParserError(error: unknown): unknown {
  if (error instanceof ApiError || isSystemError(error)) return error;
  return new ApiError('invalid_input', `multipart body is invalid: ${error}`, {
    fieldErrors: { file: 'invalid' },
  });
}

/** Streams the form's `file` field to `consumeStream`, and returns that function's result. */
export async function readFileField<Result>(
  request: Request,
  response: Response,
  consumeStream: (stream: Readable) => Promise<Result>,
): Promise<Result> {
  // multer waits for events that an already closed request never emits.
  if (request.readableAborted) throw convertParserError('request was aborted');

  let pendingResult: Promise<Result> | undefined;
  const formError = await new Promise<unknown>((resolve) => {
    const storage: StorageEngine = {
      _handleFile(_request, { stream }, callback) {
        pendingResult = consumeStream(stream);
        pendingResult.then(() => callback(), callback);
        // multer itself reports an error only after the whole body has arrived.
        pendingResult.catch(resolve);
      },
      _removeFile: (_request, _file, callback) => callback(null),
    };
    multer({ storage, limits: FORM_LIMITS }).single('file')(request, response, resolve);
  });

  const result = await pendingResult?.catch((error) => Promise.reject(convertParserError(error)));
  if (formError) throw convertParserError(formError);
  if (result === undefined) {
    throw new ApiError('invalid_input', 'multipart field file is required, with a filename', {
      fieldErrors: { file: 'required' },
    });
  }
  return result;
}
