import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { useApiQuery } from '../../api/use-api-query';
import { useOpenUrl } from '../../features/links/use-open-url';
import { Column, MenuRow, Skeleton, SkeletonBlock, Text, radii, sizes } from '../../ui';

export function SupportContacts(): ReactElement {
  const openUrl = useOpenUrl();
  const { data: settings, error, isPaused, refetch } = useApiQuery('getSettings', {});

  if (settings) {
    const { supportEmail, supportPhone } = settings;
    return (
      <Column>
        <MenuRow
          label="Email us"
          description={supportEmail}
          icon={Mail}
          onPress={() => openUrl(`mailto:${supportEmail}`)}
        />
        {supportPhone ? (
          <MenuRow
            label="Call us"
            description={supportPhone}
            icon={Phone}
            onPress={() => openUrl(`tel:${supportPhone.replace(/[^\d+]/g, '')}`)}
          />
        ) : null}
      </Column>
    );
  }
  if (isPaused) {
    return <Text color="textSecondary">You're offline. Our contacts load once you reconnect.</Text>;
  }
  if (error) {
    return (
      <MenuRow
        label="Try again"
        description="Our contacts didn't load."
        icon={RotateCw}
        hasChevron={false}
        onPress={refetch}
      />
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={sizes.control} radius={radii.input} />
    </Skeleton>
  );
}
