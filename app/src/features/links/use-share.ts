import { type LinkKind, type LinkTarget, formatLink } from './link-format';
import { useDeviceServices } from '../../services/device-services';
import { useToast } from '../../ui';

interface SharedItem extends LinkTarget {
  /** What the recipient reads above the link, such as a product's or a store's name. */
  title: string;
}

const MAX_TITLE_LENGTH = 100;

const INTRODUCTIONS: Record<LinkKind, string> = {
  post: 'See this post on Toile',
  product: 'See this piece on Toile',
  store: 'See this store on Toile',
  profile: 'See this profile on Toile',
};

function formatShareText(item: SharedItem): string {
  // Code points, so that truncation cannot split a surrogate pair.
  const characters = [...item.title.replace(/\s+/g, ' ').trim()];
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  const title = characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis;
  const line = [INTRODUCTIONS[item.kind], title].filter(Boolean).join(': ');
  return `${line}\n${formatLink(item)}`;
}

/** Returns a function that opens the system share sheet with one line of text and the link. */
export function useShare(): (item: SharedItem) => void {
  const { system } = useDeviceServices();
  const showToast = useToast();
  return (item) => {
    system
      .shareText(formatShareText(item))
      .catch(() => showToast({ message: "Sharing didn't open. Please try again." }));
  };
}
