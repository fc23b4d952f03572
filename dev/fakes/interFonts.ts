import { Skia } from '@shopify/react-native-skia';
import type { FontProvider } from '../../src/services/device';

/** CanvasKit has no system fonts, so paragraphs use the given Inter files. */
export function createInterFonts(fontFiles: Uint8Array[]): FontProvider {
  const typefaces = Skia.TypefaceFontProvider.Make();
  for (const bytes of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      Skia.Data.fromBytes(bytes),
    );
    if (!typeface) {
      throw new Error(`Invalid font file: byteCount=${bytes.length}`);
    }
    typefaces.registerFont(typeface, 'Inter');
  }
  return { typefaces, families: ['Inter'] };
}
