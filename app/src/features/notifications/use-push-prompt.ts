import { usePushSettings } from './use-push-settings';
import { useDialogs } from '../../ui';

/** Returns `offerNotifications`, for after an order or a message. It asks once on each phone. */
export function usePushPrompt(): () => Promise<void> {
  const { settings, setPreference } = usePushSettings();
  const { askConfirmation } = useDialogs();

  return async function offerNotifications() {
    if (settings?.permission !== 'undetermined' || settings.preference !== null) return;
    const isAccepted = await askConfirmation({
      title: 'Hear back straight away',
      description: "We'll tell you when you get a message or a project moves on.",
      confirmLabel: 'Turn on notifications',
      cancelLabel: 'Not now',
    });
    await setPreference(isAccepted ? 'on' : 'off');
  };
}
