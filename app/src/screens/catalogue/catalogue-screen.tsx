import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { OwnPostList } from './own-post-list';
import { OwnProductGrid } from './own-product-grid';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import { Button, IconButton, type Option, TabStrip } from '../../ui';

type Segment = 'products' | 'posts';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'products', label: 'Products' },
  { value: 'posts', label: 'Posts' },
];

/** The window width, divided by the font scale, that the title and a labelled button need. */
const MIN_LABELLED_WIDTH = 300;

function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_LABELLED_WIDTH) {
    return <IconButton icon={Plus} label={label} onPress={onPress} />;
  }
  return <Button label="Add" accessibilityLabel={label} icon={Plus} isSmall onPress={onPress} />;
}

export function CatalogueScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<Segment>('products');
  const isProducts = segment === 'products';
  return (
    <TabScreen
      title="Catalogue"
      actions={
        <AddButton
          label={isProducts ? 'Add product' : 'Add post'}
          onPress={() => navigation.navigate(isProducts ? 'ProductForm' : 'PostForm', {})}
        />
      }
    >
      <TabStrip options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      {isProducts ? <OwnProductGrid /> : <OwnPostList />}
    </TabScreen>
  );
}
