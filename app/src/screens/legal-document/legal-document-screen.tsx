import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type MarkdownBlock, parseMarkdownBlocks } from './markdown-blocks';
import { useApiQuery } from '../../api/use-api-query';
import { QueryView } from '../../features/loading/query-view';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { TextSkeleton } from '../../features/loading/text-skeleton';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { BulletItem } from '../../features/safety/bullet-item';
import { Column, Header, Screen, Text, spacing } from '../../ui';

/** Short, because the document has its own title. */
const HEADER_TITLES = { terms: 'Terms', privacy: 'Privacy' };

function DocumentBlock({ type, text }: MarkdownBlock): ReactElement {
  switch (type) {
    case 'title':
      return (
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      );
    case 'heading':
      return (
        <Text role="heading" variant="title" style={styles.heading}>
          {text}
        </Text>
      );
    case 'bullet':
      return <BulletItem text={text} />;
    case 'paragraph':
      return <Text selectable>{text}</Text>;
  }
}

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactElement {
  const { name } = route.params;
  const documentQuery = useApiQuery('getLegalDocument', { params: { name } });
  return (
    <Screen>
      <Header title={HEADER_TITLES[name]} />
      <QueryView query={documentQuery} skeleton={<TextSkeleton sectionCount={5} />}>
        {({ text }) => (
          <ScreenScrollView>
            <Column gap="sm">
              {parseMarkdownBlocks(text).map((block, index) => (
                <DocumentBlock key={index} {...block} />
              ))}
            </Column>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.gutter } });
