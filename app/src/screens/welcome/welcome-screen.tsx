import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import welcomeImage from '../../../assets/welcome.webp';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { Button, Column, Screen, Text, createStyles, spacing, useBottomPadding } from '../../ui';

/** Wraps the tagline after its comma. */
const TAGLINE_WIDTH = 320;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.artwork}>
          <Image
            source={welcomeImage}
            contentPosition="top"
            accessible
            accessibilityLabel="A wax print gown on a dressmaker's form"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Column hasGutter gap="gutter">
          <Column gap="xs">
            <Text role="heading" variant="wordmark">
              Toile
            </Text>
            <Text
              variant="lead"
              color="textSecondary"
              style={{ maxWidth: TAGLINE_WIDTH * fontScale }}
            >
              Clothes from independent designers, cut to your measurements.
            </Text>
          </Column>
          <Column gap="sm">
            <Button
              label="Sign up"
              onPress={() => navigation.navigate('SignInEmail', { intent: 'signUp' })}
            />
            <Button
              label="Sign in"
              variant="secondary"
              onPress={() => navigation.navigate('SignInEmail', { intent: 'signIn' })}
            />
          </Column>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.gutter },
  artwork: { flexGrow: 1, minHeight: 200, backgroundColor: colors.surface },
}));
