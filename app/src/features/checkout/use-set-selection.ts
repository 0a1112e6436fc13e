import {
  type MeasurementKey,
  type MeasurementSet,
  type ProductDetail,
  findMissingMeasurementKeys,
} from '@toile/contract';
import { useEffect, useState } from 'react';

import { type PagedQuery, usePagedQuery } from '../../api/use-paged-query';
import { useAppNavigation } from '../navigation/screen-params';

/** Omits `length`, which the order sheet asks for itself. */
export function findMissingBodyKeys(product: ProductDetail, set: MeasurementSet): MeasurementKey[] {
  return findMissingMeasurementKeys(product.requiredMeasurementKeys, set.values).filter(
    (key) => key !== 'length',
  );
}

export interface SetSelection {
  query: PagedQuery<MeasurementSet>;
  selectedSet: MeasurementSet | undefined;
  selectSet(setId: string): void;
  /** Guides through a new set, which is selected once it is saved. */
  addSet(): void;
  /** Guides through what `set` lacks for this product. */
  completeSet(set: MeasurementSet): void;
}

interface Choice {
  setId: string | undefined;
  /** The sets that existed when the user left to add one. */
  earlierSetIds?: string[];
}

/** Until the user chooses, the newest set that is complete for `product` is selected. */
export function useSetSelection(
  product: ProductDetail,
  isEnabled: boolean,
  initialSetId: string | undefined,
): SetSelection {
  const navigation = useAppNavigation();
  const query = usePagedQuery('listMeasurementSets', { query: {} }, { enabled: isEnabled });
  const [{ setId, earlierSetIds }, setChoice] = useState<Choice>({ setId: initialSetId });

  // The picker lists every set; an account has at most LIMITS.measurementSetCount.
  const { fetchNextPage, data: sets = [] } = query;
  const needsNextPage = isEnabled && query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const [newestSet] = sets;
  const isNewestSetAdded = newestSet && earlierSetIds && !earlierSetIds.includes(newestSet.id);
  const selectedSet = isNewestSetAdded
    ? newestSet
    : (sets.find(({ id }) => id === setId) ??
      sets.find((set) => findMissingBodyKeys(product, set).length === 0) ??
      newestSet);

  const { category, requiredMeasurementKeys } = product;
  return {
    query,
    selectedSet,
    selectSet: (id) => setChoice({ setId: id }),
    addSet() {
      setChoice({ setId: selectedSet?.id, earlierSetIds: sets.map(({ id }) => id) });
      const keys = requiredMeasurementKeys.length > 0 ? requiredMeasurementKeys : undefined;
      navigation.navigate('GuidedMeasuring', { keys, category });
    },
    completeSet(set) {
      setChoice({ setId: set.id });
      const keys = findMissingBodyKeys(product, set);
      navigation.navigate('GuidedMeasuring', { setId: set.id, keys, category });
    },
  };
}
