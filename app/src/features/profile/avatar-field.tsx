import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Column, Field, Icon, Row, Text, Touchable, createStyles, radii } from '../../ui';
import { useWriteGuard } from '../forms/use-write-guard';
import { describeUploadFailure } from '../photos/photo-field';
import { UploadPreview } from '../photos/upload-preview';
import { usePhotoPicker } from '../photos/use-photo-picker';
import type { PhotoUploads } from '../photos/use-photo-uploads';

const AVATAR_SIZE = 96;

/** One round photo that can be added, replaced, retried and removed. */
export function AvatarField({ uploads }: { uploads: PhotoUploads }): ReactElement {
  const styles = useStyles();
  const openPhotoPicker = usePhotoPicker();
  const { runIfOnline } = useWriteGuard();
  const [photo] = uploads.photos;

  function pickPhoto(): void {
    openPhotoPicker({ maxCount: 1, onPicked: uploads.addPhotos });
  }

  function handlePhotoPress(): void {
    if (photo?.status !== 'failed') return pickPhoto();
    runIfOnline(() => uploads.retryUpload(photo.key, photo.localUri));
  }

  return (
    <Field label="Photo" isOptional error={describeUploadFailure(uploads.photos)}>
      <Row gap="lg">
        <Touchable
          aria-label={photo?.status === 'failed' ? 'Profile photo, retry upload' : 'Profile photo'}
          onPress={handlePhotoPress}
        >
          {photo ? (
            <UploadPreview
              photo={photo}
              width={AVATAR_SIZE}
              height={AVATAR_SIZE}
              radius={AVATAR_SIZE / 2}
            />
          ) : (
            <View style={styles.placeholder}>
              <Icon source={Camera} size={30} color="accent" strokeWidth={1.2} />
            </View>
          )}
        </Touchable>
        <Column isFlexible gap="sm">
          <Row gap="sm" isWrapping>
            <Button
              label={photo ? 'Change' : 'Add photo'}
              accessibilityLabel={photo ? 'Change photo' : 'Add photo'}
              variant="secondary"
              isSmall
              onPress={pickPhoto}
            />
            {photo && (
              <Button
                label="Remove"
                accessibilityLabel="Remove photo"
                variant="secondary"
                isSmall
                onPress={() => uploads.removePhoto(photo.key)}
              />
            )}
          </Row>
          <Text variant="caption" color="textSecondary">
            Shown beside your name.
          </Text>
        </Column>
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
