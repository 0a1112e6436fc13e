import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { AddPhotoTile, RemovePhotoButton } from './photo-controls';
import { PREVIEW_MAX_FONT_SCALE, UploadPreview } from './upload-preview';
import { usePhotoPicker } from './use-photo-picker';
import type { PhotoUpload, PhotoUploads } from './use-photo-uploads';
import { describeError } from '../../api/error-text';
import { isOutcomeUnknown } from '../../api/request-error';
import {
  Field,
  type FieldProps,
  GARMENT_ASPECT_RATIO,
  type MenuAction,
  Row,
  Text,
  Touchable,
  createStyles,
  radii,
  spacing,
  useDialogs,
} from '../../ui';
import { useWriteGuard } from '../forms/use-write-guard';

const COLUMN_COUNT = 3;
const STATUS_LABELS = { uploaded: '', uploading: ', uploading', failed: ', retry upload' };

export function describeUploadFailure(photos: PhotoUpload[]): string | undefined {
  const [firstFailure, ...otherFailures] = photos.filter((photo) => photo.status === 'failed');
  if (!firstFailure) return undefined;
  if (!isOutcomeUnknown(firstFailure.error)) {
    const { title, description } = describeError(firstFailure.error);
    return `${title}. ${description}`;
  }
  return otherFailures.length === 0
    ? "One photo didn't upload. Tap it to try again."
    : `${otherFailures.length + 1} photos didn't upload. Tap each to try again.`;
}

interface PhotoFieldProps extends FieldProps {
  uploads: PhotoUploads;
  /** Marks the first photo as the cover. */
  hasCover?: boolean;
}

/** A grid of photos that can be added, retried, reordered and removed. */
export function PhotoField({ uploads, hasCover, ...fieldProps }: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const { showMenu } = useDialogs();
  const { runIfOnline } = useWriteGuard();
  const openPhotoPicker = usePhotoPicker();
  const { photos, maxCount, addPhotos, retryUpload, removePhoto, movePhoto } = uploads;

  const gapsWidth = 2 * spacing.gutter + (COLUMN_COUNT - 1) * spacing.sm;
  const windowWidth = useWindowDimensions().width;
  const width = Math.floor((windowWidth - gapsWidth) / COLUMN_COUNT);
  const size = { width, height: width / GARMENT_ASPECT_RATIO };

  function showPhotoMenu(key: string, index: number): void {
    const actions: (MenuAction | false | undefined)[] = [
      hasCover &&
        index > 0 && { label: 'Make cover', icon: Star, onPress: () => movePhoto(key, 0) },
      index > 0 && {
        label: 'Move earlier',
        icon: ArrowLeft,
        onPress: () => movePhoto(key, index - 1),
      },
      index < photos.length - 1 && {
        label: 'Move later',
        icon: ArrowRight,
        onPress: () => movePhoto(key, index + 1),
      },
      { label: 'Remove', icon: Trash, isDestructive: true, onPress: () => removePhoto(key) },
    ];
    showMenu({ title: `Photo ${index + 1}`, actions: actions.filter((action) => !!action) });
  }

  return (
    <Field
      {...fieldProps}
      hint={photos.length > 1 ? 'Tap a photo to move it.' : fieldProps.hint}
      error={describeUploadFailure(photos) ?? fieldProps.error}
      counter={{ count: photos.length, limit: maxCount }}
    >
      <Row gap="sm" isWrapping>
        {photos.map((photo, index) => (
          <View key={photo.key}>
            <Touchable
              aria-label={`Photo ${index + 1}${STATUS_LABELS[photo.status]}`}
              onPress={() =>
                photo.status === 'failed'
                  ? runIfOnline(() => retryUpload(photo.key, photo.localUri))
                  : showPhotoMenu(photo.key, index)
              }
            >
              <UploadPreview photo={photo} radius={radii.image} {...size} />
              {hasCover && index === 0 && (
                <View style={styles.coverTag}>
                  <Text variant="microStrong" maxFontSizeMultiplier={PREVIEW_MAX_FONT_SCALE}>
                    Cover
                  </Text>
                </View>
              )}
            </Touchable>
            <RemovePhotoButton
              label={`Remove photo ${index + 1}`}
              onPress={() => removePhoto(photo.key)}
            />
          </View>
        ))}
        {photos.length < maxCount && (
          <AddPhotoTile
            label="Add photos"
            onPress={() =>
              openPhotoPicker({ maxCount: maxCount - photos.length, onPicked: addPhotos })
            }
            width={hasCover && photos.length === 0 ? windowWidth - 2 * spacing.gutter : width}
            height={size.height}
          />
        )}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  coverTag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
