import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  createStyles,
  radii,
  useAnnouncement,
} from '../../ui';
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
  const failureText = describeUploadFailure(uploads.photos);
  useAnnouncement(failureText);

  function pickPhoto(): void {
    openPhotoPicker({ maxCount: 1, onPicked: uploads.addPhotos });
  }

  function handlePhotoPress(): void {
    if (photo?.status !== 'failed') return pickPhoto();
    runIfOnline(() => uploads.retryUpload(photo.key, photo.localUri));
  }

  return (
    <Column gap="md" align="center">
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
      <Row gap="sm" justify="center" isWrapping>
        <Button
          label={photo ? 'Change' : 'Add photo (optional)'}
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
      {failureText ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger" isCentered>
          {failureText}
        </Text>
      ) : null}
    </Column>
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
