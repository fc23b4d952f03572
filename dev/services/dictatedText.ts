/** What the preview's speech recognizer hears in every session. */
export const DICTATED_TEXT = 'Discoloration at the L2 incoming terminal.';
