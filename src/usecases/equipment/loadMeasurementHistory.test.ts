import {
  addEquipment,
  addRecord,
  buildMeasurement,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import type { Measurement } from '../../domain/measurement';
import { getChartPoints } from '../../domain/measurementSeries';
import { changeRecord } from '../records/changeRecord';
import { loadMeasurementHistory } from './loadMeasurementHistory';

const DAY_MS = 86_400_000;

let context: TestContext;
let equipmentId: string;

beforeEach(async () => {
  context = await createTestContext();
  equipmentId = (await addEquipment(context)).id;
});

async function addReading(number: number, fields: Partial<Measurement> = {}) {
  const { id } = await addRecord(context, { equipmentId });
  const value = { comparator: null, number, fractionDigitCount: 0 };
  await changeRecord(context, { id }, () => ({
    measurements: [buildMeasurement(context, id, { value, ...fields })],
  }));
  context.services.clock.advanceTime(DAY_MS);
}

async function loadNumbers() {
  const allSeries = await loadMeasurementHistory(context, equipmentId);
  return allSeries.map(({ readings }) =>
    readings.map(({ value }) => value.number),
  );
}

async function loadCoordinates() {
  const [{ readings }] = await loadMeasurementHistory(context, equipmentId);
  return getChartPoints(readings).map(({ x, y }) => [x, y]);
}

it('joins labels that differ in case and spacing, oldest first', async () => {
  await addReading(1, { label: 'Loop impedance' });
  await addReading(2, { label: ' LOOP impedance ' });

  expect(await loadNumbers()).toEqual([[1, 2]]);
});

it('separates units that differ in case', async () => {
  await addReading(1, { unit: 'mΩ' });
  await addReading(2, { unit: 'MΩ' });

  expect(await loadNumbers()).toEqual([[1], [2]]);
});

it('leaves out a measurement without a value', async () => {
  await addReading(1, { value: null });

  expect(await loadNumbers()).toEqual([]);
});

it('leaves out the readings of other equipment', async () => {
  await addReading(1);
  equipmentId = (await addEquipment(context)).id;
  await addReading(2);

  expect(await loadNumbers()).toEqual([[2]]);
});

it('spaces chart points by elapsed time and by value', async () => {
  await addReading(-10);
  await addReading(30);
  context.services.clock.advanceTime(2 * DAY_MS);
  await addReading(10);

  expect(await loadCoordinates()).toEqual([
    [0, 0],
    [0.25, 1],
    [1, 0.5],
  ]);
});

it('centers equal values in the chart', async () => {
  await addReading(5);
  await addReading(5);

  expect(await loadCoordinates()).toEqual([
    [0, 0.5],
    [1, 0.5],
  ]);
});
