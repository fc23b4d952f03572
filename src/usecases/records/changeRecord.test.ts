import {
  addPhoto,
  addRecord,
  addVisitReport,
  buildAnnotation,
  buildMeasurement,
  buildNewTarget,
  corruptRow,
  getRecord,
  markApproved,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { readStoredState } from '../../../test/storedState';
import { updateItem } from '../../domain/lists';
import { loadSubjectDetail } from '../approval/loadSubjectDetail';
import { requireCurrentApproval } from '../approval/requireCurrentApproval';
import { setPhotoCaption } from '../photos/editPhoto';
import { saveAnnotations } from '../photos/saveAnnotations';
import { changeRecord } from './changeRecord';
import { deleteRecord } from './deleteRecord';
import { updateRecord } from './updateRecord';

async function addApprovedFollowUp() {
  const context = await createTestContext();
  const original = await addRecord(context);
  const earlierPhoto = await addPhoto(context, original.id);
  const followUp = await addRecord(context, { previousRecordId: original.id });
  const laterPhoto = await addPhoto(context, followUp.id);
  await changeRecord(context, { id: followUp.id }, ({ photos }) => ({
    photos: updateItem(photos, laterPhoto.id, {
      pairedPhotoId: earlierPhoto.id,
    }),
  }));
  await markApproved(context, followUp);
  const getFollowUp = async () =>
    (await getRecord(context, followUp.id)).record;
  return { context, original, earlierPhoto, followUp, getFollowUp };
}

it('stores a new record at its first edit', async () => {
  const context = await createTestContext();
  const target = buildNewTarget(context);
  await updateRecord(context, target, { severity: 'high' });
  expect((await getRecord(context, target.id)).record).toMatchObject({
    title: target.seed.title,
    severity: 'high',
  });
});

it('accepts a title of 120 code points and refuses 121', async () => {
  const context = await createTestContext();
  const { id } = await addRecord(context, { title: '🔧'.repeat(120) });
  await expect(
    updateRecord(context, { id }, { title: '🔧'.repeat(121) }),
  ).rejects.toMatchObject({ code: 'invalidInput' });
});

it('keeps an approval when an edit changes nothing', async () => {
  const context = await createTestContext();
  const detail = await addRecord(context);
  await markApproved(context, detail);
  await updateRecord(
    context,
    { id: detail.id },
    { title: detail.record.title },
  );
  expect((await getRecord(context, detail.id)).record.approvalStale).toBe(
    false,
  );
});

it('keeps an approval stale after the edit is reverted', async () => {
  const context = await createTestContext();
  const detail = await addRecord(context);
  await markApproved(context, detail);
  await updateRecord(context, { id: detail.id }, { title: 'Other' });
  await updateRecord(
    context,
    { id: detail.id },
    { title: detail.record.title },
  );
  await expect(requireCurrentApproval(context, detail)).rejects.toMatchObject({
    code: 'approvalRequired',
  });
});

it('withdraws an approval when a child row becomes unreadable', async () => {
  const context = await createTestContext();
  const detail = await addRecord(context);
  const measurement = buildMeasurement(context, detail.id);
  await changeRecord(context, { id: detail.id }, () => ({
    measurements: [measurement],
  }));
  await markApproved(context, detail);
  await corruptRow(context, 'measurements', measurement.id);
  await expect(requireCurrentApproval(context, detail)).rejects.toMatchObject({
    code: 'approvalRequired',
  });
});

it('makes a follow-up stale when the earlier photo is masked', async () => {
  const { context, earlierPhoto, getFollowUp } = await addApprovedFollowUp();
  await saveAnnotations(context, earlierPhoto, [buildAnnotation(context)]);
  expect((await getFollowUp()).approvalStale).toBe(true);
});

it("makes a follow-up stale when the earlier photo's caption changes", async () => {
  const { context, earlierPhoto, getFollowUp } = await addApprovedFollowUp();
  await setPhotoCaption(context, earlierPhoto, 'Burnt lug');
  expect((await getFollowUp()).approvalStale).toBe(true);
});

it('makes a visit report stale when the earlier photo of its follow-up is masked', async () => {
  const { context, earlierPhoto, followUp } = await addApprovedFollowUp();
  const visit = await addVisitReport(context, [followUp.id]);
  await markApproved(context, visit);
  await saveAnnotations(context, earlierPhoto, [buildAnnotation(context)]);
  expect(
    (await loadSubjectDetail(context, visit)).visitReport.approvalStale,
  ).toBe(true);
});

it('keeps a follow-up approved when the original is resolved', async () => {
  const { context, original, getFollowUp } = await addApprovedFollowUp();
  await updateRecord(context, { id: original.id }, { status: 'resolved' });
  expect((await getFollowUp()).approvalStale).toBe(false);
});

it('unlinks a follow-up when the original is deleted', async () => {
  const { context, original, getFollowUp } = await addApprovedFollowUp();
  await deleteRecord(context, original.id);
  expect(await getFollowUp()).toMatchObject({
    previousRecordId: null,
    approvalStale: true,
  });
});

it('deletes the rows and files of a record, readable or not', async () => {
  const context = await createTestContext();
  const emptyState = await readStoredState(context);
  const detail = await addRecord(context);
  const photo = await addPhoto(context, detail.id);
  await markApproved(context, detail);
  await corruptRow(context, 'photos', photo.id);
  await corruptRow(context, 'records', detail.id);

  await deleteRecord(context, detail.id);

  expect(await readStoredState(context)).toEqual(emptyState);
});
