import {
  act,
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { addCustomer, addRecord, corruptRow } from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.restoreAllMocks());

async function addRecords(recordCount: number) {
  for (let index = 1; index <= recordCount; index++) {
    await addRecord(context, { title: `Panel ${index}`, finding: 'Checked' });
  }
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

it('searches the records beyond the first page', async () => {
  await addRecord(context, { title: 'Oldest boiler' });
  await addRecords(40);
  await renderApp(context);

  fireEvent.changeText(
    await screen.findByLabelText('Search title or equipment'),
    'boiler',
  );

  expect(await screen.findByText('Oldest boiler')).toBeOnTheScreen();
});

it('deletes an unreadable record and keeps the others', async () => {
  await addRecords(1);
  await corruptRow(context, 'records', (await addRecord(context)).id);
  await renderApp(context);

  await pressText('Delete');
  await screen.findByText('Delete this damaged item?');
  await pressText('Delete');

  await waitForElementToBeRemoved(() => screen.getByText('Unreadable record'));
  expect(screen.getByText('Panel 1')).toBeOnTheScreen();
});

it('leaves selection on Android Back', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await addRecords(1);
  await renderApp(context);
  fireEvent(await screen.findByText('Panel 1'), 'longPress');
  await screen.findByText('1 selected');

  await act(async () => addEventListener.mock.lastCall![1]({} as never));

  expect(screen.queryByText('1 selected')).toBeNull();
  expect(screen.getByText('New Record')).toBeOnTheScreen();
});

it('says why records of different customers cannot be combined', async () => {
  await addRecords(1);
  await addRecord(context, {
    customerId: (await addCustomer(context)).id,
    finding: 'Checked',
  });
  await renderApp(context);

  await pressText('Select');
  await pressText("Select today's");

  expect(await screen.findByText(/different customers/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Create Visit Report' }),
  ).toBeDisabled();
});

it('names the limit when too many records are selected', async () => {
  await addRecords(51);
  await renderApp(context);

  await pressText('Select');
  await pressText("Select today's");

  expect(
    await screen.findByText('A visit report can have up to 50 records.'),
  ).toBeOnTheScreen();
});
