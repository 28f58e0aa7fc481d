import { useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_MS = 200;

/** State for a <SearchBar>. `q` is the debounced term: undefined while empty or offline. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  const isOnline = useIsOnline();

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, q: isOnline && debouncedText ? debouncedText : undefined };
}
