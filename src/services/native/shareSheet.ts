import type { ShareSheet } from '../sharing';
import { toFileUri } from './fileUri';

export const nativeShareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const { default: Share } = await import('react-native-share');
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
