import { fireEvent, screen } from '@testing-library/react-native';
import { addRecord, corruptRow, getRecord } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { addSignature } from '../../usecases/signatures/addSignature';

it('shows an unreadable signature with Delete', async () => {
  const context = await createTestContext();
  const detail = await addRecord(context);
  await addSignature(context, detail, {
    signerName: 'Ada',
    role: 'customer',
    strokesSvg: 'M1 1L2 2',
  });
  const [{ id }] = (await getRecord(context, detail.id)).signatures;
  await corruptRow(context, 'signatures', id);
  await renderApp(context);

  fireEvent.press(await screen.findByText(detail.record.title));

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeVisible();
});
