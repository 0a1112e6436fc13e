import { createProduct, requireSuccess, uploadImage } from './factories.ts';

/** Calls `createItem(index)` concurrently. */
export function createMany(itemCount, createItem) {
  return Promise.all(Array.from({ length: itemCount }, (_, index) => createItem(index)));
}

export async function createProducts(designer, productCount, fields) {
  const imageUrls = [(await uploadImage(designer, 'product')).url];
  return createMany(productCount, () => createProduct(designer, { imageUrls, ...fields }));
}

/** The items on the first page of a list. */
export async function listItems(user, url) {
  return (await requireSuccess(user.get(url))).items;
}

/** The ids on the first page of a list. */
export async function listIds(user, url) {
  return (await listItems(user, url)).map((item) => item.id);
}

/** The items of every page of a list. */
export async function listAllItems(user, url) {
  const separator = url.includes('?') ? '&' : '?';
  let page = await requireSuccess(user.get(url));
  const items = page.items;
  while (page.nextCursor) {
    page = await requireSuccess(user.get(`${url}${separator}cursor=${page.nextCursor}`));
    items.push(...page.items);
  }
  return items;
}
