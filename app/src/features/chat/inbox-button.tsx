import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';

export function InboxButton({ variant }: { variant?: IconButtonVariant }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={MessageCircle}
      label="Inbox"
      variant={variant}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
