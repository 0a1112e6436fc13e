import { useDeviceServices } from '../../services/device-services';
import { useToast } from '../../ui';

/** Returns `openUrl`, which passes `url` to another app and shows a toast if none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { system } = useDeviceServices();
  const showToast = useToast();
  return function openUrl(url) {
    system.openUrl(url).catch(() => showToast({ message: 'No app on this phone can open that.' }));
  };
}
