import sharp from 'sharp';

import { postImage, requireSuccess } from '../support/factories.ts';

export function createSolidImage(width, height, background = '#c83c28') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** 80 × 40 pixels: white, with a black top left quadrant. */
export async function createMarkedImage() {
  const content = await createSolidImage(40, 20, 'black')
    .extend({ right: 40, bottom: 20, background: 'white' })
    .png()
    .toBuffer();
  return sharp(content);
}

export async function findBlackQuadrant(content) {
  const pixels = await sharp(content).greyscale().resize(2, 2, { fit: 'fill' }).raw().toBuffer();
  const quadrants = ['top left', 'top right', 'bottom left', 'bottom right'];
  return quadrants[pixels.indexOf(Math.min(...pixels))];
}

/** The largest difference between a channel's mean in `content` and in `rgb`, ignoring profiles. */
export async function measureColourError(content, rgb) {
  const pixel = await sharp(content, { ignoreIcc: true }).resize(1, 1).raw().toBuffer();
  return Math.max(...rgb.map((value, index) => Math.abs(pixel[index] - value)));
}

export async function uploadAndDownload(user, content, query = '') {
  const image = await requireSuccess(postImage(user, 'avatar', content));
  return requireSuccess(user.get(image.url + query));
}
