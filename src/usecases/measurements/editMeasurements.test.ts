import { addRecord, buildMeasurement, getRecord } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { changeRecord } from '../records/changeRecord';
import {
  addMeasurement,
  moveMeasurement,
  updateMeasurement,
} from './editMeasurements';
import {
  loadMeasurementSuggestions,
  SUGGESTION_ROW_LIMIT,
} from './loadMeasurementSuggestions';

const INPUT = {
  label: 'Loop',
  valueText: '0,50',
  inputLanguage: 'de',
  unit: 'mΩ',
};

async function saveMeasurement(changes) {
  const context = await createTestContext();
  const { id: recordId } = await addRecord(context);
  const key = {
    id: await addMeasurement(context, { id: recordId }, 'de'),
    recordId,
  };
  await updateMeasurement(context, key, INPUT);
  await updateMeasurement(context, key, { ...INPUT, ...changes });
  return (await getRecord(context, recordId)).measurements[0];
}

async function addRecordWithLabels(context, labels) {
  const { id } = await addRecord(context);
  return changeRecord(context, { id }, () => ({
    measurements: labels.map(label => buildMeasurement(context, id, { label })),
  }));
}

it('stores the text, its language, the precision and the unit as typed', async () => {
  expect(await saveMeasurement({})).toMatchObject({
    ...INPUT,
    value: { number: 0.5, fractionDigitCount: 2 },
  });
});

it.each([
  ['invalid', { valueText: '0,50,' }],
  ['ambiguous', { valueText: '1.234' }],
  ['without a unit', { unit: ' ' }],
])(
  'keeps the text but no value once a measurement is %s',
  async (_, changes) => {
    expect(await saveMeasurement(changes)).toMatchObject({
      ...changes,
      value: null,
    });
  },
);

it('stores the order of moved measurements', async () => {
  const context = await createTestContext();
  const { id, measurements } = await addRecordWithLabels(context, [
    'L1',
    'L2',
    'L3',
  ]);
  await moveMeasurement(context, measurements[2], -1);
  const stored = await getRecord(context, id);
  expect(stored.measurements.map(({ label }) => label)).toEqual([
    'L1',
    'L3',
    'L2',
  ]);
});

it('refuses the 201st measurement', async () => {
  const context = await createTestContext();
  const { id } = await addRecordWithLabels(context, Array(200).fill('L1'));
  await expect(addMeasurement(context, { id }, 'en')).rejects.toMatchObject({
    code: 'measurementLimit',
  });
});

it('suggests from a bounded number of the latest rows of other records', async () => {
  const context = await createTestContext();
  await addRecordWithLabels(context, ['Oldest']);
  await addRecordWithLabels(
    context,
    Array(SUGGESTION_ROW_LIMIT).fill('Recent'),
  );
  const { id } = await addRecordWithLabels(context, ['Own']);
  const suggestions = await loadMeasurementSuggestions(context, id);
  expect(new Set(suggestions.map(({ label }) => label))).toEqual(
    new Set(['Recent']),
  );
});
