import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import { type PhotoSource, useDeviceServices } from '../../services/device-services';
import { type MenuAction, useDialogs, useToast } from '../../ui';

const PERMISSION_TEXTS: Record<PhotoSource, { title: string; description: string }> = {
  library: {
    title: 'Allow access to your photos',
    description: 'Toile only uses the photos that you choose. You can allow this in Settings.',
  },
  camera: {
    title: 'Allow access to the camera',
    description:
      'Toile only uses the camera when you take a photo. You can allow this in Settings, or choose from your library instead.',
  },
};

interface PhotoRequest {
  maxCount: number;
  /** Receives at least one local URI. */
  onPicked: (uris: string[]) => void;
  extraActions?: MenuAction[];
}

/** Returns `openPhotoPicker`, which offers the library and the camera and explains a refusal. */
export function usePhotoPicker(): (request: PhotoRequest) => void {
  const { photos, system } = useDeviceServices();
  const { askConfirmation, showMenu } = useDialogs();
  const showToast = useToast();

  async function explainRefusal(source: PhotoSource): Promise<void> {
    const labels = { confirmLabel: 'Open Settings', cancelLabel: 'Not now' };
    if (await askConfirmation({ ...PERMISSION_TEXTS[source], ...labels })) {
      await system.openSettings();
    }
  }

  return function openPhotoPicker({ maxCount, onPicked, extraActions = [] }) {
    async function pickFrom(source: PhotoSource): Promise<void> {
      try {
        const result = await photos.pickPhotos(source, maxCount);
        if (!result.isPermitted) await explainRefusal(source);
        else if (result.uris.length > 0) onPicked(result.uris);
      } catch {
        showToast({ message: "That photo couldn't be opened. Try another." });
      }
    }

    showMenu({
      title: maxCount > 1 ? 'Add photos' : 'Add a photo',
      actions: [
        { label: 'Choose from library', icon: Images, onPress: () => pickFrom('library') },
        { label: 'Take a photo', icon: Camera, onPress: () => pickFrom('camera') },
        ...extraActions,
      ],
    });
  };
}
