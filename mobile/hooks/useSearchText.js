import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 300;

/** Holds a search field's text. `q` follows it after a pause in typing, and at once when cleared. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [settledText, setSettledText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text.trim()), text ? TYPING_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return { text, setText, q: (text && settledText) || undefined };
}
