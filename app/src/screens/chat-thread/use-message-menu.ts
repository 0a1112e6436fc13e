import type { ChannelDetail, Message } from '@toile/contract';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';

import { formatDayAndTime } from './thread-rows';
import { getChannelPeer } from '../../features/chat/channel-peer';
import { listUrls } from '../../features/links/text-links';
import { useOpenUrl } from '../../features/links/use-open-url';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import { useDeviceServices } from '../../services/device-services';
import { type MenuAction, useDialogs } from '../../ui';

/** Returns `openMenu`. It repeats a message's links, which a screen reader cannot focus in a bubble. */
export function useMessageMenu(channel: ChannelDetail): (message: Message) => void {
  const { system } = useDeviceServices();
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const openUrl = useOpenUrl();
  const peer = getChannelPeer(channel);

  return function openMenu({ id, senderId, text, createdAt }) {
    const linkActions = listUrls(text).map((url): MenuAction => ({
      label: `Open ${url}`,
      icon: ExternalLink,
      onPress: () => openUrl(url),
    }));
    // The system's share sheet includes Copy on both platforms.
    const shareAction: MenuAction = {
      label: 'Copy or share',
      icon: Copy,
      onPress: () => void system.shareText(text),
    };
    const safetyActions = getSafetyActions({
      kind: 'message',
      targetId: id,
      authorId: senderId,
      authorName: peer.name,
      isBlocked: channel.isBlocked,
    });
    showMenu({
      title: formatDayAndTime(createdAt),
      actions: text === '' ? safetyActions : [...linkActions, shareAction, ...safetyActions],
    });
  };
}
