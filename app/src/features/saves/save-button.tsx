import type { Post, ProductSummary } from '@toile/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { useSavedState } from './use-saved-state';
import { IconButton, type IconButtonVariant, playSelectionHaptic } from '../../ui';

interface SaveButtonProps {
  item: Post | ProductSummary;
  variant?: IconButtonVariant;
}

export function SaveButton({ item, variant }: SaveButtonProps): ReactElement {
  const isPost = 'caption' in item;
  const { isSaved, toggleSaved } = useSavedState(isPost ? 'post' : 'product', item);
  const itemName = isPost ? 'post' : item.name;
  return (
    <IconButton
      icon={Bookmark}
      label={isSaved ? `Remove ${itemName} from saved` : `Save ${itemName}`}
      variant={variant}
      color={isSaved ? 'accent' : 'text'}
      isFilled={isSaved}
      onPress={() => {
        playSelectionHaptic();
        toggleSaved();
      }}
    />
  );
}
