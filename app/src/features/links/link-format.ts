import { idSchema } from '@toile/contract';

const LINK_KINDS = ['post', 'product', 'store', 'profile'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export interface LinkTarget {
  kind: LinkKind;
  id: string;
}

/** Captures the kind and the id. A messenger may append a slash, a query or a fragment. */
const LINK_PATTERN = /^toile:\/\/(\w+)s\/(\w+)\/?(?:[?#].*)?$/;

export function formatLink({ kind, id }: LinkTarget): string {
  return `toile://${kind}s/${id}`;
}

/** Returns null for any URL that does not name a post, product, store or profile. */
export function parseLink(url: string): LinkTarget | null {
  const [, kindText, idText] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const kind = LINK_KINDS.find((linkKind) => linkKind === kindText);
  const id = idSchema.safeParse(idText).data;
  return kind && id ? { kind, id } : null;
}
