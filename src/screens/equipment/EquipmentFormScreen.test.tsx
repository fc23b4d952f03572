import { fireEvent, screen } from '@testing-library/react-native';
import { addCustomer, addEquipment, addRecord } from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { loadList } from '../../usecases/lists/loadList';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

it('says what happens to the records when the customer changes', async () => {
  const customer = await addCustomer(context);
  const equipment = await addEquipment(context);
  await addRecord(context, { equipmentId: equipment.id });
  await renderApp(context);
  await pressText('Equipment');
  fireEvent.press(
    await screen.findByRole('button', {
      name: new RegExp(`^${equipment.name}`),
    }),
  );
  fireEvent.press(await screen.findByLabelText('Edit Equipment'));
  await pressText('No customer');
  await pressText(customer.name);

  expect(await screen.findByText(/records are unlinked/)).toBeOnTheScreen();
});

it('creates one equipment row on a double tap of Save', async () => {
  await renderApp(context);
  await pressText('Equipment');
  await pressText('New Equipment');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Boiler 1');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByText('Equipment saved');

  screen.unmount();
  expect(
    await loadList(await createTestContext(context.services), 'equipment'),
  ).toHaveLength(1);
});
