import {
  writeTemporaryFile,
  type TemporaryFile,
} from '../../storage/plaintextFiles';
import type { AppContext } from '../appContext';

/** The PDF viewer reads only files. The caller releases the result. */
export function openViewerFile(
  { services }: AppContext,
  bytes: Uint8Array,
): Promise<TemporaryFile> {
  return writeTemporaryFile(services, 'preview.pdf', bytes);
}
