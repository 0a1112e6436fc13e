import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { OwnPostList } from './own-post-list';
import { OwnProductGrid } from './own-product-grid';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import { Button, type Option, TabStrip } from '../../ui';

type Segment = 'products' | 'posts';

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'products', label: 'Products' },
  { value: 'posts', label: 'Posts' },
];

export function CatalogueScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<Segment>('products');
  const isProducts = segment === 'products';
  return (
    <TabScreen
      title="Catalogue"
      actions={
        <Button
          label="Add"
          accessibilityLabel={isProducts ? 'Add product' : 'Add post'}
          icon={Plus}
          isSmall
          onPress={() => navigation.navigate(isProducts ? 'ProductForm' : 'PostForm', {})}
        />
      }
    >
      <TabStrip options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      {isProducts ? <OwnProductGrid /> : <OwnPostList />}
    </TabScreen>
  );
}
