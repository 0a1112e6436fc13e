import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant, useColors } from '../../ui';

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
  const colors = useColors();
  return (
    <IconButton
      icon={isInWishlist ? Check : Plus}
      label={
        isInWishlist ? `Remove ${productName} from wishlist` : `Add ${productName} to wishlist`
      }
      color={isInWishlist ? 'background' : 'text'}
      style={isInWishlist && { backgroundColor: colors.accent }}
      {...buttonProps}
    />
  );
}
