import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  addCustomer,
  addRecord,
  corruptRow,
  getRecord,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { renderAndApprove } from '../../../test/reportBuilders';
import { Presentation } from '../../components/Presentation';
import type { Customer } from '../../domain/customer';
import { AppError } from '../../domain/errors';
import type { RecordDetail } from '../../domain/recordDetail';
import { createQueryClient } from '../../hooks/storedQueries';
import { OpenStorageContext } from '../../hooks/useAppContext';
import { ServicesContext } from '../../hooks/useServices';
import type { StackRoutes } from '../../navigation/routes';
import { tables } from '../../repositories/tables';
import type { PdfViewerProps } from '../../services/pdf';
import {
  createAutosaveStore,
  type AutosaveStore,
} from '../../store/autosaveStore';
import { updateRecord } from '../../usecases/records/updateRecord';
import { PdfPreviewScreen } from './PdfPreviewScreen';

const Stack = createNativeStackNavigator<StackRoutes>();
configure({ asyncUtilTimeout: 30_000 });

let context: TestContext;
let autosave: AutosaveStore;
let customer: Customer;
let record: RecordDetail;

function LoadingViewer({ onLoad }: PdfViewerProps) {
  useEffect(onLoad, [onLoad]);
  return null;
}

beforeEach(async () => {
  context = await createTestContext();
  context.services.PdfViewer = LoadingViewer;
  autosave = createAutosaveStore();
  customer = await addCustomer(context);
  record = await addRecord(context, { customerId: customer.id });
});

function renderPreview() {
  render(
    <SafeAreaProvider>
      <ServicesContext value={context.services}>
        <OpenStorageContext value={{ context, autosave }}>
          <QueryClientProvider client={createQueryClient(context)}>
            <Presentation language="en" theme="light" fallback={<></>}>
              <NavigationContainer>
                <Stack.Navigator>
                  <Stack.Screen
                    name="PdfPreview"
                    component={PdfPreviewScreen}
                    initialParams={{
                      subject: { kind: 'record', id: record.id },
                    }}
                  />
                </Stack.Navigator>
              </NavigationContainer>
            </Presentation>
          </QueryClientProvider>
        </OpenStorageContext>
      </ServicesContext>
    </SafeAreaProvider>,
  );
}

function findEnabledButton(name: string) {
  return screen.findByRole('button', { name, disabled: false });
}

function findText(text: string | RegExp) {
  return screen.findByText(text);
}

function saveFinding() {
  return updateRecord(context, { id: record.id }, { finding: 'L2 lug burnt' });
}

function getPrintedHtml() {
  return context.services.pdfRenderer.calls.map(({ html }) => html);
}

test('prints an edit that was still waiting for autosave', async () => {
  autosave.getState().schedule(record.id, { value: null, save: saveFinding });
  renderPreview();
  await findEnabledButton('Approve');
  expect(getPrintedHtml()).toEqual([expect.stringContaining('L2 lug burnt')]);
});

test('prints nothing when autosave fails', async () => {
  const save = () =>
    Promise.reject(new AppError('storageFull', 'Disk is full'));
  autosave.getState().schedule(record.id, { value: null, save });
  renderPreview();
  await findText('Your latest changes are not saved');
  expect(getPrintedHtml()).toEqual([]);
});

test('Approve is disabled until the viewer shows the PDF', async () => {
  context.services.PdfViewer = () => null;
  renderPreview();
  await findText(/2 pages/);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('Approve renders again instead of approving outdated bytes', async () => {
  renderPreview();
  const approveButton = await findEnabledButton('Approve');
  await act(saveFinding);
  fireEvent.press(approveButton);
  await findText(/The content has changed/);
  await findEnabledButton('Approve');
  expect(getPrintedHtml()[1]).toContain('L2 lug burnt');
  expect((await getRecord(context, record.id)).snapshots).toEqual([]);
});

test('offers an update when the customer changed after approval', async () => {
  await renderAndApprove(context, record);
  await context.database.write(transaction =>
    transaction.update(tables.customers, { ...customer, name: 'Quay Bakery' }),
  );
  renderPreview();
  fireEvent.press(await findEnabledButton('Update report'));
  await findEnabledButton('Approve');
  expect(getPrintedHtml()[1]).toContain('Quay Bakery');
});

test('warns about damaged items that the PDF leaves out', async () => {
  await corruptRow(context, 'customers', customer.id);
  renderPreview();
  await findEnabledButton('Approve');
  expect(
    screen.getByText('1 damaged item is left out of this PDF.'),
  ).toBeOnTheScreen();
});
