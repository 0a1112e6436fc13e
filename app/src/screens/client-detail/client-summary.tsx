import type { Client } from '@toile/contract';
import CircleUser from 'lucide-react-native/icons/circle-user';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { formatMonthAndYear } from '../../features/formatting/dates';
import { formatCount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Avatar } from '../../features/photos/avatar';
import { useDeviceServices } from '../../services/device-services';
import { Button, Column, Row, Text, useToast } from '../../ui';

export const CLIENT_AVATAR_SIZE = 72;
const ACTION_PROPS = { variant: 'secondary', isSmall: true } as const;

/** "(0)" marks a trunk prefix, which is not dialled after a country code. */
function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function ClientSummary({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { system } = useDeviceServices();
  const showToast = useToast();
  const { name, phone, storeId, userId, orderCount } = client;
  const sinceText = `Client since ${formatMonthAndYear(client.createdAt)}`;

  function callClient(): void {
    system
      .openUrl(createPhoneUrl(phone))
      .catch(() => showToast({ message: `This device can't make calls. The number is ${phone}.` }));
  }

  return (
    <Column align="center" gap="md">
      <Avatar name={name} imageUrl={client.avatarUrl} size={CLIENT_AVATAR_SIZE} />
      <Column align="center" gap="xs">
        <Text role="heading" variant="title" isCentered>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" isCentered>
          {orderCount > 0 ? `${sinceText} · ${formatCount(orderCount, 'project')}` : sinceText}
        </Text>
        {phone !== '' && (
          <Text variant="caption" color="textSecondary" isCentered selectable>
            {phone}
          </Text>
        )}
      </Column>
      {(userId !== null || phone !== '') && (
        <Row gap="sm" justify="center" isWrapping>
          {userId !== null && (
            <Button
              {...ACTION_PROPS}
              label="Chat"
              icon={MessageCircle}
              onPress={() => navigation.navigate('ChatThread', { storeId, customerId: userId })}
            />
          )}
          {phone !== '' && (
            <Button {...ACTION_PROPS} label="Call" icon={Phone} onPress={callClient} />
          )}
          {userId !== null && (
            <Button
              {...ACTION_PROPS}
              label="Profile"
              icon={CircleUser}
              onPress={() => navigation.navigate('Profile', { userId })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
