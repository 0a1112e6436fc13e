import type { Preview } from './preview.ts';

const PHOTOS = ['dresses-gold-slip.webp', 'dresses-gold-slip-detail.webp'];
export const SCROLL_TO_END_DISTANCE = 3000;

export function openProducts(preview: Preview): Promise<void> {
  return preview.openTab('Catalogue');
}

export async function openPosts(preview: Preview): Promise<void> {
  await openProducts(preview);
  await preview.openTab('Posts');
}

export async function addPhotos(preview: Preview): Promise<void> {
  await preview.pressButton('Add photos');
  await preview.pickPhotos(...PHOTOS);
}
