import { useState } from 'react';

/**
 * Mirrors `value` in local state. Props reach an <Overlay> one commit late, and a native TextInput
 * whose `value` lags behind reverts the keystroke and moves the cursor.
 */
export function useImmediateText(value: string, onChange: (text: string) => void) {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string) {
    setText(nextText);
    onChange(nextText);
  }

  return [text, changeText] as const;
}
