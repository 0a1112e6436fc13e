import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant } from '../../ui';

interface WishlistToggleProps {
  productName: string;
  isInWishlist: boolean;
  variant: IconButtonVariant;
  onPress: () => void;
}

export function WishlistToggle({
  productName,
  isInWishlist,
  ...buttonProps
}: WishlistToggleProps): ReactElement {
  return (
    <IconButton
      icon={isInWishlist ? Check : Plus}
      label={
        isInWishlist ? `Remove ${productName} from wishlist` : `Add ${productName} to wishlist`
      }
      color={isInWishlist ? 'accent' : 'text'}
      {...buttonProps}
    />
  );
}
