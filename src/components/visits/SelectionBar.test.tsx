import { fireEvent, screen } from '@testing-library/react-native';
import { addRecord } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { loadList } from '../../usecases/lists/loadList';

it('creates one visit report on a double tap', async () => {
  const context = await createTestContext();
  const { record } = await addRecord(context);
  await renderApp(context);
  fireEvent(await screen.findByText(record.title), 'longPress');

  const button = await screen.findByRole('button', { name: /^Create/ });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Preview PDF');

  screen.unmount();
  expect(
    await loadList(await createTestContext(context.services), 'visitReports'),
  ).toHaveLength(1);
});
