export * from './createFormatters';
export * from './createI18n';
export * from './createPhraseFormatters';
export * from './getErrorMessage';
