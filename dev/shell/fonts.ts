import regularUrl from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import mediumUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf?url';
import semiBoldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import boldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?url';
import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const INTER_URLS = {
  400: regularUrl,
  500: mediumUrl,
  600: semiBoldUrl,
  700: boldUrl,
};

/** The first named family in react-native-web's system font stack. */
const SYSTEM_FAMILY = 'Segoe UI';

async function registerFont(
  family: string,
  url: string,
  weight: string,
): Promise<Uint8Array> {
  const buffer = await (await fetch(url)).arrayBuffer();
  document.fonts.add(await new FontFace(family, buffer, { weight }).load());
  return new Uint8Array(buffer);
}

/** Makes Inter the system font, and resolves to its files for Skia. */
export async function loadFonts(): Promise<Uint8Array[]> {
  const [, ...interFiles] = await Promise.all([
    registerFont('Ionicons', ioniconsUrl, '400'),
    ...Object.entries(INTER_URLS).map(([weight, url]) =>
      registerFont(SYSTEM_FAMILY, url, weight),
    ),
  ]);
  return interFiles;
}
