import type { ChannelDetail, Message } from '@toile/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getChannelPeer } from '../../features/chat/channel-peer';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Avatar } from '../../features/photos/avatar';
import { Photo } from '../../features/photos/photo';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import {
  BackButton,
  Column,
  Divider,
  Icon,
  IconButton,
  type MenuAction,
  Row,
  Text,
  Touchable,
  sizes,
  spacing,
  useDialogs,
} from '../../ui';

/** The header does not scroll, so at the largest text it would leave no room for messages. */
const MAX_FONT_SCALE = 1.3;

function OriginPost({ post }: { post: NonNullable<ChannelDetail['originPost']> }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label="Started from this post"
      aria-valuetext={post.caption}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
      style={styles.originPost}
    >
      <Photo image={post.image} width={36} />
      <Column isFlexible>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Started from this post
        </Text>
        {post.caption !== '' && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {post.caption}
          </Text>
        )}
      </Column>
      <Icon source={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

interface ThreadHeaderProps {
  channel: ChannelDetail;
  messages: Message[];
}

export function ThreadHeader({ channel, messages }: ThreadHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  // On a small phone the origin post would take a third of what the keyboard leaves for messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const peer = getChannelPeer(channel);
  const isPeerStore = channel.role === 'customer';

  const viewAction: MenuAction = isPeerStore
    ? {
        label: 'View store',
        icon: Store,
        onPress: () => navigation.navigate('Store', { storeId: channel.storeId }),
      }
    : {
        label: 'View profile',
        icon: CircleUser,
        onPress: () => navigation.navigate('Profile', { userId: peer.userId }),
      };

  function openMenu(): void {
    // A customer is not a reportable kind, so their latest message stands for them.
    const lastPeerMessage = messages.filter(({ senderId }) => senderId === peer.userId).at(-1);
    const safetyActions = getSafetyActions({
      kind: isPeerStore ? 'store' : 'message',
      targetId: isPeerStore ? channel.storeId : lastPeerMessage?.id,
      authorId: peer.userId,
      authorName: peer.name,
      isBlocked: channel.isBlocked,
    });
    showMenu({ title: peer.name, actions: [viewAction, ...safetyActions] });
  }

  return (
    <>
      <Row justify="space-between" style={[styles.header, { marginTop: top }]}>
        <BackButton />
        <Touchable
          aria-label={peer.name}
          accessibilityHint={viewAction.label}
          onPress={viewAction.onPress}
          style={styles.title}
        >
          <Avatar name={peer.name} imageUrl={peer.imageUrl} size={28} />
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.name}
          >
            {peer.name}
          </Text>
        </Touchable>
        <IconButton icon={Ellipsis} label="More options" onPress={openMenu} />
      </Row>
      <Divider />
      {channel.originPost && !isKeyboardVisible && (
        <>
          <OriginPost post={channel.originPost} />
          <Divider />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: spacing.sm },
  title: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
  originPost: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
