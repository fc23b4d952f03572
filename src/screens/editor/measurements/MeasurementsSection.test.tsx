import { fireEvent, screen } from '@testing-library/react-native';
import { addRecord } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  addMeasurement,
  updateMeasurement,
} from '../../../usecases/measurements/editMeasurements';

it('counts only the rows without a value that block approval', async () => {
  const context = await createTestContext();
  const { id: recordId, record } = await addRecord(context);
  await addMeasurement(context, { id: recordId }, 'en');
  const id = await addMeasurement(context, { id: recordId }, 'en');
  await updateMeasurement(
    context,
    { id, recordId },
    { label: 'Loop', valueText: '', inputLanguage: 'en', unit: 'Ω' },
  );
  await renderApp(context);

  fireEvent.press(await screen.findByText(record.title));

  expect(await screen.findByText(/no value/)).toHaveTextContent(
    /^1 measurement has/,
  );
});
