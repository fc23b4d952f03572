import type { RowReader } from '../../database/RowReader';
import { LANGUAGES, type Language } from '../../domain/languages';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { readSettings } from '../../repositories/singletons';
import type { Services } from '../../services';
import type { AppContext } from '../appContext';

export function getDeviceLanguage({ locale }: Services): Language {
  return locale.findBestLanguage(LANGUAGES) ?? DEFAULT_SETTINGS.language;
}

/** Until something is stored, the language is the device's. */
export async function loadSettings(
  { database, services }: AppContext,
  reader: RowReader = database.reader,
): Promise<Settings> {
  return (
    (await readSettings(reader)) ?? {
      ...DEFAULT_SETTINGS,
      language: getDeviceLanguage(services),
    }
  );
}
