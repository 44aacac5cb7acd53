import type { NextFunction, Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../http/apiError.ts';
import { LIMITS } from '../limits.ts';

const parseForm = multer({
  limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 10, fieldSize: 1024 },
}).single('file');

/** Reads the form's fields into `request.body` and its part named "file" into `request.file`. */
export function parseImageForm(request: Request, response: Response, next: NextFunction): void {
  parseForm(request, response, (error?: unknown) => {
    if (!(error instanceof Error)) return next(error);
    const isTooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    next(
      isTooLarge
        ? new ApiError('image_too_large', `file exceeds ${LIMITS.imageBytes} bytes`)
        : new ApiError('invalid_request', `The multipart body is invalid: ${error.message}`),
    );
  });
}
