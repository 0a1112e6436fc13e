import { NavigationContainerRefContext } from '@react-navigation/native';
import { pushTargetSchema } from '@toile/contract';
import { use, useEffect, useEffectEvent } from 'react';

import { useDeviceServices } from '../../services/device-services';
import { useDialogs } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { useCurrentUser } from '../session/session-context';
import { useSwitchMode } from '../session/use-switch-mode';

/** Opens the target of a tapped notification, and shows no banner for the thread that is open. */
export function usePushNavigation(): void {
  const { push } = useDeviceServices();
  const navigation = useAppNavigation();
  const navigationContainer = use(NavigationContainerRefContext);
  const user = useCurrentUser();
  const switchMode = useSwitchMode();
  const { closeDialog } = useDialogs();

  const openTarget = useEffectEvent((data: unknown) => {
    const { data: target } = pushTargetSchema.safeParse(data);
    if (!target || user.displayName === '') return;
    if (target.role === 'designer' && user.storeId === null) return;

    closeDialog();
    if (target.role !== user.mode) switchMode(target.role);
    if (target.type === 'order') navigation.navigate('ProjectDetail', { orderId: target.orderId });
    else navigation.navigate('ChatThread', { channelId: target.channelId });
  });
  useEffect(() => push.subscribeToTaps((data) => openTarget(data)), [push]);

  useEffect(() => {
    push.setForegroundFilter((data) => {
      const { data: target } = pushTargetSchema.safeParse(data);
      const params: { channelId?: string } = navigationContainer?.getCurrentRoute()?.params ?? {};
      return target?.type !== 'channel' || target.channelId !== params.channelId;
    });
  }, [push, navigationContainer]);
}
