import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { PREVIEW_MAX_FONT_SCALE } from './upload-preview';
import { Icon, IconButton, Text, Touchable, createStyles, radii, spacing } from '../../ui';

interface PhotoControlProps {
  label: string;
  onPress: () => void;
}

export function AddPhotoTile({
  label,
  width,
  height,
  onPress,
}: PhotoControlProps & { width: number; height: number }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.addTile, { width, minHeight: height }]}
    >
      <Icon source={ImagePlus} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={PREVIEW_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Positions itself in the top corner of its parent. */
export function RemovePhotoButton(props: PhotoControlProps): ReactElement {
  const styles = useStyles();
  return <IconButton icon={X} variant="floatingSmall" style={styles.removeButton} {...props} />;
}

const useStyles = createStyles((colors) => ({
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  removeButton: { position: 'absolute', top: 6, right: 6 },
}));
