import path from 'node:path';

import { LOCAL_MONGODB_URL } from './database-url.ts';

export const devEnvironment = {
  port: Number(process.env.PORT ?? 3000),
  mongodbUrl: process.env.MONGODB_URL ?? `${LOCAL_MONGODB_URL}/toile_dev`,
  mediaDirectory:
    process.env.MEDIA_DIRECTORY ?? path.join(import.meta.dirname, '../../.data/media'),
};
