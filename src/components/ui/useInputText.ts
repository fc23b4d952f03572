import { useEffect, useState } from 'react';

/**
 * Shows typed text until `value` catches up. Inside an overlay, props arrive one
 * commit after the keystroke, and a stale value would move the native cursor.
 */
export function useInputText(value: string): [string, (text: string) => void] {
  const [typedText, setTypedText] = useState<string | null>(null);
  useEffect(() => setTypedText(null), [typedText]);
  return [typedText ?? value, setTypedText];
}
