export { expect } from '@playwright/test';
export { DICTATED_TEXT } from '../../dev/services/dictatedText';
export * from './app';
export * from './files';
export * from './pdf';
export type { Scene } from './scenes';
export { test } from './test';
export { loadTranslator } from './translator';
