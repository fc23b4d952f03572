import { useRef } from 'react';
import { useAutosavedValue } from './useAutosave';

interface TitleInputProps {
  value: string;
  onChangeText(text: string): void;
  onFocus(): void;
}

/**
 * Props for the title input of a record or visit report. Clearing the input
 * stores the title from before the deletion, because autosave has already
 * stored a prefix of a title that is deleted one character at a time.
 */
export function useAutosavedTitle(
  subjectId: string,
  storedTitle: string,
  saveTitle: (title: string) => Promise<unknown>,
): TitleInputProps {
  const titleBeforeDeletion = useRef('');
  const [{ text }, setInput] = useAutosavedValue(
    `${subjectId}/title`,
    { text: storedTitle, title: storedTitle },
    async ({ title }) => {
      if (title !== '') {
        await saveTitle(title);
      }
    },
  );

  function changeText(typedText: string): void {
    // The input is multiline only so that a long title wraps.
    const nextText = typedText.replace(/[\r\n]+/g, ' ');
    const title = nextText.trim();
    if (title === '' || nextText.length < text.length) {
      titleBeforeDeletion.current ||= text.trim();
    } else {
      titleBeforeDeletion.current = '';
    }
    setInput({ text: nextText, title: title || titleBeforeDeletion.current });
  }

  return {
    value: text,
    onChangeText: changeText,
    onFocus() {
      titleBeforeDeletion.current = '';
    },
  };
}
