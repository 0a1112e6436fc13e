import { isPrivateMediaUrl, routes } from '@toile/contract';
import type { FastifyRequest } from 'fastify';

import { getMediaFilePath, isMediaUrl } from './media-url.ts';
import { canReadPrivateUpload, storeUpload } from './upload-service.ts';
import { createFieldError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { authenticateRequest } from '../../http/authentication.ts';
import type { Router } from '../../http/router.ts';

const CACHE_LIFETIME = 'max-age=31536000, immutable';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file?.fieldname === 'file') return await file.toBuffer();
  } catch (error) {
    // Any other error means a malformed or interrupted body, which is not a server failure.
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw error;
  }
  throw createFieldError('file', 'Expected a complete multipart file');
}

export function registerMediaRoutes(router: Router, context: Context): void {
  router.addRoute(routes.uploadImage, async ({ user, query, request }) =>
    storeUpload(context, user, query.purpose, await readUploadedFile(request)),
  );

  router.addRoute(routes.getImage, async ({ query, request, reply }) => {
    const [url = ''] = request.url.split('?');
    if (!isMediaUrl(url)) throw createNotFoundError('Image', url);

    const isPrivate = isPrivateMediaUrl(url);
    if (isPrivate) {
      const { user } = await authenticateRequest(context, request);
      const isReader = await canReadPrivateUpload(context, user._id, url);
      if (!isReader) throw createNotFoundError('Image', url);
    }
    await reply
      .header('cache-control', `${isPrivate ? 'private' : 'public'}, ${CACHE_LIFETIME}`)
      .sendFile(getMediaFilePath(url, query.width), { cacheControl: false });
  });
}
