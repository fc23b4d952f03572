import { fireEvent, screen } from '@testing-library/react-native';
import {
  addRecord,
  addVisitReport,
  buildMeasurement,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { changeRecord } from '../../usecases/records/changeRecord';

it('reports an incomplete measurement and opens its record', async () => {
  const context = await createTestContext();
  const { id } = await addRecord(context);
  await changeRecord(context, { id }, () => ({
    measurements: [
      buildMeasurement(context, id, { valueText: '', value: null }),
    ],
  }));
  await addVisitReport(context, [id]);
  await renderApp(context);
  fireEvent.press(await screen.findByRole('button', { name: 'Visit reports' }));
  fireEvent.press(await screen.findByText('Annual inspection'));

  await screen.findByText(/^1 measurement is incomplete/);
  fireEvent.press(screen.getByText('Edit Measurements'));

  expect(await screen.findByDisplayValue('Loop impedance')).toBeTruthy();
});
