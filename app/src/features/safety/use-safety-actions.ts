import type { ReportedKind } from '@toile/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserCheck from 'lucide-react-native/icons/user-check';

import { REPORTED_KIND_NAMES } from './reported-kind-names';
import { useBlocking } from './use-blocking';
import type { MenuAction } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { useCurrentUser } from '../session/session-context';

interface SafetyTarget {
  /** Without `kind` and `targetId`, as on a profile, there is no Report action. */
  kind?: ReportedKind;
  targetId?: string;
  /** The id of a user: for a store's content, its owner. */
  authorId: string;
  authorName: string;
  isBlocked?: boolean;
}

/** Returns `getSafetyActions`: Report, and Block or Unblock. The user's own content has none. */
export function useSafetyActions(): (target: SafetyTarget) => MenuAction[] {
  const navigation = useAppNavigation();
  const currentUserId = useCurrentUser().id;
  const { blockUser, unblockUser } = useBlocking();

  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return function getSafetyActions({ kind, targetId, authorId, authorName, isBlocked }) {
    if (authorId === currentUserId) return [];

    // The screen of a post or a product has no blocked state.
    const onBlocked = kind === 'post' || kind === 'product' ? leaveScreen : undefined;
    const blockAction: MenuAction = isBlocked
      ? {
          label: `Unblock ${authorName}`,
          icon: UserCheck,
          requiresConnection: true,
          onPress: () => unblockUser(authorId, authorName),
        }
      : {
          label: `Block ${authorName}`,
          icon: Ban,
          isDestructive: true,
          requiresConnection: true,
          onPress: () => blockUser(authorId, authorName, onBlocked),
        };
    if (!kind || !targetId) return [blockAction];

    const reportAction: MenuAction = {
      label: `Report ${REPORTED_KIND_NAMES[kind]}`,
      icon: Flag,
      onPress: () => navigation.navigate('ContentReport', { kind, targetId }),
    };
    return [reportAction, blockAction];
  };
}
