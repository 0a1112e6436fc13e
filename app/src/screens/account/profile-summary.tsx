import type { ReactElement } from 'react';

import { useAppNavigation } from '../../features/navigation/screen-params';
import { Avatar } from '../../features/photos/avatar';
import { useCurrentUser } from '../../features/session/session-context';
import { Button, Column, Row, Text, useMinWidthStyle } from '../../ui';

const MIN_IDENTITY_WIDTH = 170;

export function ProfileSummary(): ReactElement {
  const navigation = useAppNavigation();
  const { displayName, avatarUrl, email } = useCurrentUser();
  const identityStyle = useMinWidthStyle(MIN_IDENTITY_WIDTH);
  return (
    <Row gap="md" isWrapping>
      <Row gap="md" style={identityStyle}>
        <Avatar name={displayName} imageUrl={avatarUrl} size={56} />
        <Column isFlexible>
          <Text variant="headline" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </Column>
      </Row>
      <Button
        label="Edit"
        accessibilityLabel="Edit profile"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Row>
  );
}
