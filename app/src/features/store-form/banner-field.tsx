import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Field, Touchable, radii, spacing } from '../../ui';
import { useWriteGuard } from '../forms/use-write-guard';
import { AddPhotoTile, RemovePhotoButton } from '../photos/photo-controls';
import { describeUploadFailure } from '../photos/photo-field';
import { UploadPreview } from '../photos/upload-preview';
import { usePhotoPicker } from '../photos/use-photo-picker';
import type { PhotoUploads } from '../photos/use-photo-uploads';

const BANNER_ASPECT_RATIO = 5 / 2;

export function BannerField({ uploads }: { uploads: PhotoUploads }): ReactElement {
  const openPhotoPicker = usePhotoPicker();
  const { runIfOnline } = useWriteGuard();
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  const size = { width, height: width / BANNER_ASPECT_RATIO };
  const [banner] = uploads.photos;

  function pickBanner(): void {
    openPhotoPicker({ maxCount: 1, onPicked: uploads.addPhotos });
  }

  return (
    <Field label="Banner" isOptional error={describeUploadFailure(uploads.photos)}>
      {banner ? (
        <View>
          <Touchable
            aria-label={banner.status === 'failed' ? 'Banner, retry upload' : 'Change banner'}
            onPress={() =>
              banner.status === 'failed'
                ? runIfOnline(() => uploads.retryUpload(banner.key, banner.localUri))
                : pickBanner()
            }
          >
            <UploadPreview photo={banner} radius={radii.image} {...size} />
          </Touchable>
          <RemovePhotoButton
            label="Remove banner"
            onPress={() => uploads.removePhoto(banner.key)}
          />
        </View>
      ) : (
        <AddPhotoTile label="Add a banner" onPress={pickBanner} {...size} />
      )}
    </Field>
  );
}
