/** Plates and document numbers mix letters and digits, and must never be "corrected". */
export const IDENTIFIER_KEYBOARD = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: 'off',
  spellCheck: false,
} as const;

export const NAME_KEYBOARD = {
  autoCapitalize: 'words',
  autoCorrect: 'off',
  spellCheck: false,
} as const;
