// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

/** The limits of each input. Lengths count Unicode code points. */
export const limits = {
  emailInput: { minLength: 1, maxLength: 320 },
  codeInput: { minLength: 1, maxLength: 32 },
  handleInput: { minLength: 0, maxLength: 64 },
  handle: { minLength: 3, maxLength: 20, pattern: /^[a-z0-9_]*$/ },
  displayName: { minLength: 1, maxLength: 50 },
  bio: { minLength: 0, maxLength: 160 },
  itemText: { minLength: 0, maxLength: 500 },
  noteText: { minLength: 1, maxLength: 300 },
  commentText: { minLength: 1, maxLength: 300 },
  messageText: { minLength: 1, maxLength: 2000 },
  searchQuery: { minLength: 0, maxLength: 100 },
  communityName: { minLength: 3, maxLength: 40 },
  communityDescription: { minLength: 0, maxLength: 300 },
  communityPrompt: { minLength: 1, maxLength: 140 },
  reportDetails: { minLength: 0, maxLength: 1000 },
  entryItems: { minItems: 1, maxItems: 3 },
  entryMedia: { minItems: 0, maxItems: 4 },
} as const;
