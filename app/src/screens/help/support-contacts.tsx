import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '../../api/use-api-query';
import { useOpenUrl } from '../../features/links/use-open-url';
import { Column, Divider, MenuRow, Row, Skeleton, SkeletonBlock, spacing } from '../../ui';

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
  if (error || isPaused) {
    return (
      <MenuRow
        label={isPaused ? 'Email us' : 'Try again'}
        description="Our contacts didn't load."
        icon={isPaused ? Mail : RotateCw}
        hasChevron={false}
        requiresConnection
        onPress={refetch}
      />
    );
  }
  return (
    <Skeleton>
      <Row gap="md" style={styles.skeletonRow}>
        <SkeletonBlock width={22} height={22} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock width="52%" />
        </Column>
      </Row>
      <Divider />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeletonRow: { paddingVertical: spacing.lg } });
