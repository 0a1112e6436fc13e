import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AVATAR_SIZE } from './channel-row';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Badge, Column, Icon, ListRow, Text, createStyles, radii } from '../../ui';

/** Staff reply in the database console, which sends no event or push, so the inbox lists replies. */
export function SupportRow({ unseenReplyCount }: { unseenReplyCount: number }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const summary = `We answered your ${unseenReplyCount === 1 ? 'ticket' : 'tickets'}`;
  return (
    <ListRow
      aria-label="Toile support"
      aria-valuetext={summary}
      onPress={() => navigation.navigate('Tickets')}
    >
      <View style={styles.avatar}>
        <Icon source={LifeBuoy} color="accent" />
      </View>
      <Column isFlexible style={styles.texts}>
        <Text variant="bodyStrong">Toile support</Text>
        <Text>{summary}</Text>
      </Column>
      <Badge count={unseenReplyCount} />
    </ListRow>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  texts: { gap: 2 },
}));
