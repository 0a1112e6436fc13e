import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useImageSource } from './use-image-source';
import type { PhotoUpload } from './use-photo-uploads';
import { Icon, Text, createStyles, radii, spacing } from '../../ui';

/** For text on a photo's tile, whose size is fixed. */
export const PREVIEW_MAX_FONT_SCALE = 1.3;

interface UploadPreviewProps {
  photo: PhotoUpload;
  width: number;
  height: number;
  radius: number;
}

/** At 0 the photo is queued or being compressed; at 1 the server is still encoding it. */
function describeProgress(progress: number): string {
  if (progress === 0) return 'Waiting';
  return progress === 1 ? 'Finishing' : `${Math.round(progress * 100)}%`;
}

/** A picked photo, with its progress while it uploads and "Retry" if that failed. */
export function UploadPreview({ photo, width, height, radius }: UploadPreviewProps): ReactElement {
  const styles = useStyles();
  const getImageSource = useImageSource();
  const source =
    photo.status === 'uploaded' && !photo.localUri
      ? getImageSource(photo.url, width)
      : { uri: photo.localUri };

  return (
    <View style={[styles.frame, { width, height, borderRadius: radius }]}>
      <Image source={source} style={StyleSheet.absoluteFill} />
      {photo.status === 'uploading' && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          <Text
            variant="captionStrong"
            color="onPhoto"
            isTabular
            maxFontSizeMultiplier={PREVIEW_MAX_FONT_SCALE}
          >
            {describeProgress(photo.progress)}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${photo.progress * 100}%` }]} />
          </View>
        </View>
      )}
      {photo.status === 'failed' && (
        <View style={[StyleSheet.absoluteFill, styles.scrim, styles.retry]}>
          <Icon source={RotateCw} size={16} color="onPhoto" />
          <Text
            variant="captionStrong"
            color="onPhoto"
            maxFontSizeMultiplier={PREVIEW_MAX_FONT_SCALE}
          >
            Retry
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.photoScrim,
  },
  // One line, which clears the remove button of a narrow tile.
  retry: { flexDirection: 'row' },
  track: { width: 56, height: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  bar: { height: 3, borderRadius: radii.pill, backgroundColor: colors.onPhoto },
}));
