import type { ChannelDetail, Message } from '@toile/contract';
import Copy from 'lucide-react-native/icons/copy';

import { formatDayAndTime } from './thread-rows';
import { getChannelPeer } from '../../features/chat/channel-peer';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import { useDeviceServices } from '../../services/device-services';
import { type MenuAction, useDialogs } from '../../ui';

/** Returns `openMenu`, for a message of the other member. */
export function useMessageMenu(channel: ChannelDetail): (message: Message) => void {
  const { system } = useDeviceServices();
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const peer = getChannelPeer(channel);

  return function openMenu({ id, text, createdAt }) {
    // The system's share sheet includes Copy on both platforms.
    const shareAction: MenuAction = {
      label: 'Copy or share',
      icon: Copy,
      onPress: () => void system.shareText(text),
    };
    const safetyActions = getSafetyActions({
      kind: 'message',
      targetId: id,
      authorId: peer.userId,
      authorName: peer.name,
      isBlocked: channel.isBlocked,
    });
    showMenu({
      title: formatDayAndTime(createdAt),
      actions: text === '' ? safetyActions : [shareAction, ...safetyActions],
    });
  };
}
