import {
  addCustomer,
  addEquipment,
  addPhoto,
  addRecord,
  buildAnnotation,
  buildMeasurement,
  getRecord,
  markApproved,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { recordAudioNote } from '../../../test/recordAudioNote';
import {
  addAction,
  deleteAction,
  moveAction,
  updateAction,
} from '../actions/editActions';
import { requireCurrentApproval } from '../approval/requireCurrentApproval';
import { deleteAudioNote, updateTranscript } from '../audio/editAudioNotes';
import { linkEquipment } from '../equipment/linkEquipment';
import {
  addMeasurement,
  deleteMeasurement,
  moveMeasurement,
  updateMeasurement,
} from '../measurements/editMeasurements';
import {
  setPhotoCaption,
  deletePhoto,
  movePhoto,
  pairPhoto,
  rotatePhoto,
} from '../photos/editPhoto';
import { saveAnnotations } from '../photos/saveAnnotations';
import { addSignature } from '../signatures/addSignature';
import { deleteSignature } from '../signatures/deleteSignature';
import { changeRecord } from './changeRecord';
import { changeRecordCustomer } from './changeRecordCustomer';
import { updateRecord } from './updateRecord';

const SIGNATURE = {
  signerName: 'A. Weber',
  role: 'customer',
  strokesSvg: 'M10 10L90 40',
};

let context;
let detail;

beforeEach(async () => {
  context = await createTestContext();
  const original = await addRecord(context);
  await addPhoto(context, original.id);
  const record = await addRecord(context, { previousRecordId: original.id });
  const { id } = record;
  for (const label of ['L1', 'L2']) {
    await addPhoto(context, id, { width: 16, height: 16 });
    await addAction(context, { id });
    await changeRecord(context, { id }, ({ measurements }) => ({
      measurements: [...measurements, buildMeasurement(context, id, { label })],
    }));
  }
  await recordAudioNote(context, id);
  await addSignature(context, record, SIGNATURE);
  await markApproved(context, record);
  await requireCurrentApproval(context, record);
  detail = await getRecord(context, id);
});

const changeField = changes => updateRecord(context, detail, changes);
const changeAction = changes =>
  updateAction(context, detail.actions[0], changes);

function changeMeasurement(changes) {
  const [measurement] = detail.measurements;
  return updateMeasurement(context, measurement, {
    ...measurement,
    ...changes,
  });
}

const EDITS = {
  title: () => changeField({ title: 'Panel C' }),
  finding: () => changeField({ finding: 'Burnt' }),
  severity: () => changeField({ severity: 'critical' }),
  status: () => changeField({ status: 'resolved' }),
  deadline: () => changeField({ deadline: '2027-03-19' }),
  customer: async () =>
    changeRecordCustomer(context, detail, (await addCustomer(context)).id),
  equipment: async () =>
    linkEquipment(context, detail, (await addEquipment(context)).id),
  'added photo': () => addPhoto(context, detail.id),
  'photo caption': () => setPhotoCaption(context, detail.photos[0], 'L2'),
  'photo rotation': () => rotatePhoto(context, detail.photos[0]),
  'photo order': () => movePhoto(context, detail.photos[0], 1),
  'photo pairing': () =>
    pairPhoto(context, detail.photos[0], detail.previous.photos[0].id),
  'photo annotation': () =>
    saveAnnotations(context, detail.photos[0], [buildAnnotation(context)]),
  'deleted photo': () => deletePhoto(context, detail.photos[1]),
  'added voice note': () => recordAudioNote(context, detail.id),
  transcript: () => updateTranscript(context, detail.audioNotes[0], 'Hum'),
  'deleted voice note': () => deleteAudioNote(context, detail.audioNotes[0]),
  'added measurement': () => addMeasurement(context, detail, 'en'),
  'measurement label': () => changeMeasurement({ label: 'N' }),
  'measurement value': () => changeMeasurement({ valueText: '17' }),
  'measurement unit': () => changeMeasurement({ unit: 'psi' }),
  'measurement order': () =>
    moveMeasurement(context, detail.measurements[0], 1),
  'deleted measurement': () =>
    deleteMeasurement(context, detail.measurements[1]),
  'added action': () => addAction(context, detail),
  'action text': () => changeAction({ text: 'Replace' }),
  'action due date': () => changeAction({ dueDate: '2027-03-19' }),
  'action completion': () => changeAction({ done: true }),
  'action order': () => moveAction(context, detail.actions[0], 1),
  'deleted action': () => deleteAction(context, detail.actions[1]),
  'added signature': () => addSignature(context, detail, SIGNATURE),
  'deleted signature': () =>
    deleteSignature(context, detail, detail.signatures[0].id),
};

it.each(Object.keys(EDITS))('makes an approval stale: %s', async name => {
  await EDITS[name]();
  const { record } = await getRecord(context, detail.id);
  expect(record.approvalStale).toBe(true);
});
