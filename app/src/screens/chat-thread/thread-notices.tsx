import type { ChannelDetail } from '@toile/contract';
import Ban from 'lucide-react-native/icons/ban';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { describeError } from '../../api/error-text';
import { hasErrorCode } from '../../api/request-error';
import { getChannelPeer } from '../../features/chat/channel-peer';
import { useBlocking } from '../../features/safety/use-blocking';
import { Button, EmptyState, Notice } from '../../ui';

const UNAVAILABLE_TITLE = 'Chat unavailable';

interface UnavailableProps {
  error: unknown;
  onRetry: () => void;
}

function describeOutage(error: unknown): string {
  if (!hasErrorCode(error, 'timeout')) return "We can't reach Toile right now.";
  return `${describeError(error).title}.`;
}

/** Above the composer, when there are cached messages to show. */
export function UnavailableNotice({ error, onRetry }: UnavailableProps): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={CloudAlert}
      title={UNAVAILABLE_TITLE}
      description={describeOutage(error)}
    >
      <Button label="Try again" variant="secondary" isSmall onPress={onRetry} />
    </Notice>
  );
}

/** In place of the messages, when none are cached. */
export function UnavailableState({ error, onRetry }: UnavailableProps): ReactElement {
  return (
    <EmptyState
      icon={CloudAlert}
      title={UNAVAILABLE_TITLE}
      description={describeOutage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** Replaces the composer. It does not reveal whether the other member blocked the user or left. */
export function ClosedNotice({ channel }: { channel: ChannelDetail }): ReactElement {
  const { unblockUser } = useBlocking();
  const { userId, name } = getChannelPeer(channel);
  if (!channel.isBlocked) {
    return (
      <Notice
        tone="neutral"
        icon={Ban}
        title="This conversation is closed"
        description="You can read it, but you can't reply."
      />
    );
  }
  return (
    <Notice
      tone="neutral"
      icon={Ban}
      title={channel.role === 'customer' ? 'You blocked this store' : 'You blocked this customer'}
      description="Neither of you can send messages."
    >
      <Button
        label="Unblock"
        variant="secondary"
        isSmall
        requiresConnection
        onPress={() => unblockUser(userId, name)}
      />
    </Notice>
  );
}
