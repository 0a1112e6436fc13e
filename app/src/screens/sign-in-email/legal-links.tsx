import { legalDocumentNameSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../features/navigation/screen-params';
import { LEGAL_DOCUMENT_TITLES } from '../../features/safety/legal-document-titles';
import { Column, Row, Text, Touchable, sizes, spacing } from '../../ui';

export function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Column>
      <Text variant="caption" color="textSecondary">
        By continuing, you accept our terms and privacy policy.
      </Text>
      <Row isWrapping style={styles.links}>
        {legalDocumentNameSchema.options.map((name) => (
          <Touchable
            key={name}
            role="link"
            onPress={() => navigation.navigate('LegalDocument', { name })}
            style={styles.link}
          >
            <Text variant="captionStrong" style={styles.label}>
              {LEGAL_DOCUMENT_TITLES[name]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.gutter },
  link: { minHeight: sizes.touchTarget, paddingTop: spacing.sm },
  label: { textDecorationLine: 'underline' },
});
