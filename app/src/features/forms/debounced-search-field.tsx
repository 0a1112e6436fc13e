import { LIMITS } from '@toile/contract';
import { type ReactElement, useEffect, useState } from 'react';

import { SearchField } from '../../ui';

const SEARCH_DELAY_MS = 200;

interface DebouncedSearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. Its identity must be stable. */
  onSearch: (searchText: string) => void;
}

/** Holds its own text, so that a keystroke does not re-render the results. */
export function DebouncedSearchField({
  placeholder,
  onSearch,
}: DebouncedSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);
  return (
    <SearchField
      value={text}
      onChangeText={setText}
      placeholder={placeholder}
      maxLength={LIMITS.searchQueryLength}
    />
  );
}
