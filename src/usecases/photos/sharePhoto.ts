import { createFileName } from '../../domain/fileName';
import { requireItem } from '../../domain/lists';
import type { RecordDetail } from '../../domain/recordDetail';
import { REPORT_FORMATS } from '../../imaging/renditionFormats';
import { writeTemporaryFile } from '../../storage/plaintextFiles';
import type { AppContext } from '../appContext';
import { requireCurrentApproval } from '../approval/requireCurrentApproval';
import { shareTemporaryFile } from '../storage/shareTemporaryFile';
import type { PhotoReference } from './editPhoto';

/** Shares flattened pixels only: masks are opaque, and no metadata remains. */
export async function sharePhoto(
  context: AppContext,
  { id, recordId }: PhotoReference,
): Promise<void> {
  const { services, renditions } = context;
  const { detail, snapshot } = await requireCurrentApproval(context, {
    kind: 'record',
    id: recordId,
  });
  const { record, photos } = detail as RecordDetail;
  const photo = requireItem(photos, id);
  const bytes = await renditions.getFlattenedImage(photo, REPORT_FORMATS.high);
  const fileName = createFileName(
    `${snapshot.reportNumber}-${photo.position + 1}`,
    record.title,
    'jpg',
  );
  const file = await writeTemporaryFile(services, fileName, bytes);
  await shareTemporaryFile(services, file, 'image/jpeg');
}
