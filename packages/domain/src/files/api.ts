import { z } from 'zod';
import { defineEndpoints, roles } from '../api';

export const filesApi = defineEndpoints({
  upload: {
    method: 'POST',
    path: '/files',
    summary: 'Upload an image or a PDF. It is cleared away unless a record takes its url within two days',
    roles,
    upload: true,
    response: z.object({ url: z.string() }),
  },
  get: {
    method: 'GET',
    path: '/files/:id',
    summary: 'An attachment, for those who can see its record',
    roles,
    response: 'file',
  },
});
