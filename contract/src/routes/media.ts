import { z } from 'zod';

import type { RouteTable } from '../route.ts';
import { imageSchema } from '../schemas.ts';

export const IMAGE_WIDTHS = [240, 640, 1200] as const;
export type ImageWidth = (typeof IMAGE_WIDTHS)[number];

export const uploadPurposeSchema = z.enum(['product', 'post', 'banner', 'avatar', 'chat', 'order']);
export type UploadPurpose = z.infer<typeof uploadPurposeSchema>;

export const mediaRoutes = {
  uploadImage: {
    method: 'POST',
    path: '/media',
    summary: 'Stores the image in the multipart field `file`, upright, in sRGB, without metadata.',
    query: z.object({ purpose: uploadPurposeSchema }),
    response: imageSchema,
  },
  getImage: {
    method: 'GET',
    path: '/media/*',
    summary: 'Returns an upload as WebP. A `chat` or `order` upload requires a reader’s token.',
    isPublic: true,
    query: z.object({ width: z.coerce.number().pipe(z.literal(IMAGE_WIDTHS)).default(1200) }),
  },
} as const satisfies RouteTable;

/** Whether `url` is a `chat` or `order` upload, which is served only with a reader's token. */
export function isPrivateMediaUrl(url: string): boolean {
  return url.includes('/private/');
}
