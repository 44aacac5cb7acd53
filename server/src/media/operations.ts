import { z } from 'zod';
import { describeFileResponse, describeJsonResponse, type Operation } from '../openapi/operationParts.ts';
import { mediaParamsSchema, mediaQuerySchema, uploadFieldsSchema, uploadResponseSchema } from './schemas.ts';

const uploadFormSchema = uploadFieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) });

export const mediaOperations: Operation[] = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload an image; the same id gives the same key',
    request: { body: { required: true, content: { 'multipart/form-data': { schema: uploadFormSchema } } } },
    responses: { 200: describeJsonResponse('The stored image', uploadResponseSchema) },
  },
  {
    method: 'get',
    path: '/media/{key}',
    summary: 'Download one of the user’s images',
    request: { params: mediaParamsSchema, query: mediaQuerySchema },
    responses: { 200: describeFileResponse('The image', 'image/*') },
  },
];
