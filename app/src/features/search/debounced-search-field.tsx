import { LIMITS } from '@toile/contract';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { SearchField } from '../../ui';

const DEBOUNCE_DELAY_MS = 200;

interface DebouncedSearchFieldProps {
  placeholder: string;
  /** Defaults to `placeholder`. */
  'aria-label'?: string;
  initialText?: string;
  /** Receives the trimmed text once typing pauses, and at once when the field is cleared. */
  onSearch: (query: string) => void;
  onSubmit?: (query: string) => void;
  onFocus?: () => void;
}

/** Owns the typed text, so that a keystroke re-renders only the field. */
export function DebouncedSearchField({
  initialText = '',
  onSearch,
  onSubmit,
  ...fieldProps
}: DebouncedSearchFieldProps): ReactElement {
  const [text, setText] = useState(initialText);
  const query = text.trim();

  const publishQuery = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => publishQuery(query), query === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <SearchField
      value={text}
      maxLength={LIMITS.searchQueryLength}
      onChangeText={setText}
      onSubmitEditing={() => onSubmit?.(query)}
      {...fieldProps}
    />
  );
}
