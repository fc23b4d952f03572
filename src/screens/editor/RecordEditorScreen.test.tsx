import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  addPhoto,
  addRecord,
  corruptRow,
  markApproved,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { PhotosSection } from '../../components/media/PhotosSection';
import { addAction } from '../../usecases/actions/editActions';
import { loadList } from '../../usecases/lists/loadList';
import { updateSettings } from '../../usecases/settings/updateSettings';

// Its calls count the renders of the whole editor.
jest.mock('../../components/media/PhotosSection', () => ({
  PhotosSection: jest.fn(() => null),
}));

let context;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  context = await createTestContext();
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function findField(label) {
  return screen.findByLabelText(label);
}

function findText(text) {
  return screen.findByText(text);
}

async function openEditor(buttonName = 'New Record') {
  await renderApp(context);
  await pressButton(buttonName);
  await findField('Finding');
}

async function loadStoredRecords() {
  screen.unmount();
  return loadList(await createTestContext(context.services), 'records');
}

it('renders only the edited field on a keystroke', async () => {
  // A new record's editor renders once more when its first query settles.
  await addRecord(context);
  await openEditor(/Panel B inspection/);
  const field = await findField('Finding');
  const renderCount = PhotosSection.mock.calls.length;
  fireEvent.changeText(field, 'L');
  fireEvent.changeText(field, 'L2');
  expect(field).toHaveDisplayValue('L2');
  expect(PhotosSection).toHaveBeenCalledTimes(renderCount);
  await findText('Saved');
});

it('stores the default title and severity with a first finding', async () => {
  await updateSettings(context, { defaultSeverity: 'low' });
  await openEditor();
  fireEvent.changeText(await findField('Finding'), 'L2 lug burnt');
  await findText('Saved');
  expect(await loadStoredRecords()).toMatchObject([
    {
      title: expect.stringMatching(/^Record 11 Jan 2027, \d+:\d\d$/),
      severity: 'low',
    },
  ]);
});

it('saves on entering the background, without the autosave timer', async () => {
  await openEditor();
  const field = await findField('Finding');
  // Timers do not run in the background.
  const timerSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  fireEvent.changeText(field, 'L2 lug burnt');
  timerSpy.mockRestore();
  await act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener('background')),
  );
  await findText('Saved');
  expect(await loadStoredRecords()).toMatchObject([
    { finding: 'L2 lug burnt' },
  ]);
});

it('keeps the last valid title while the field is cleared', async () => {
  await addRecord(context);
  await openEditor(/Panel B inspection/);
  fireEvent.changeText(await findField('Title'), ' ');
  await findText(/^Enter a title/);
  await findText('Saved');
  expect(await loadStoredRecords()).toMatchObject([
    { title: 'Panel B inspection' },
  ]);
});

it('keeps the whole title when it is cleared one character at a time', async () => {
  await addRecord(context, { title: 'Fan' });
  await openEditor(/Fan/);
  for (const text of ['Fa', 'F', '']) {
    fireEvent.changeText(await findField('Title'), text);
    await findText('Saved');
  }
  expect(await loadStoredRecords()).toMatchObject([{ title: 'Fan' }]);
});

it('shows that an approved record has changed', async () => {
  await markApproved(context, await addRecord(context));
  await openEditor(/Panel B inspection/);
  await findText(/^Approved 11 Jan 2027/);
  fireEvent.changeText(await findField('Finding'), 'Burnt');
  expect(await findText('Changed since approval')).toBeVisible();
});

it('names the photos and approved reports before deleting', async () => {
  const record = await addRecord(context);
  await addPhoto(context, record.id);
  await addPhoto(context, record.id);
  await markApproved(context, record);
  await openEditor(/Panel B inspection/);
  await pressButton('More options');
  await pressButton('Delete Record');
  expect(await findText(/2 photos.*1 approved report/s)).toBeVisible();
});

it('deletes an unreadable record', async () => {
  await addRecord(context);
  await renderApp(context);
  await findText('Panel B inspection');
  const decryptSpy = jest
    .spyOn(context.services.crypto, 'decrypt')
    .mockRejectedValue(new Error('Authentication tag mismatch'));
  await pressButton(/Panel B inspection/);
  await findText('This record cannot be read');
  await pressButton('Delete Record');
  await pressButton('Delete');
  await findText('Record deleted');
  decryptSpy.mockRestore();
  expect(await loadStoredRecords()).toEqual([]);
});

it('deletes an unreadable child row and keeps its record', async () => {
  const { id } = await addRecord(context);
  await corruptRow(context, 'actions', await addAction(context, { id }));
  await openEditor(/Panel B inspection/);
  await pressButton('Delete');
  await findText('Delete the damaged item?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await waitFor(() => expect(screen.queryByText(/damaged/)).toBeNull());
  expect(await loadStoredRecords()).toHaveLength(1);
});

describe('dictation', () => {
  function emitSpeech(method, text) {
    return act(async () => context.services.speechRecognizer[method](text));
  }

  it('replaces partial results and inserts each utterance at the cursor', async () => {
    await addRecord(context, { finding: 'L2 burnt' });
    await openEditor(/Panel B inspection/);
    const field = await findField('Finding');
    fireEvent(field, 'focus');
    fireEvent(field, 'selectionChange', {
      nativeEvent: { selection: { start: 2, end: 2 } },
    });
    await pressButton('Dictate');
    await emitSpeech('emitPartialText', 'log');
    await emitSpeech('emitFinalText', 'lug');
    await emitSpeech('emitPartialText', 'is');
    expect(field).toHaveDisplayValue('L2 lug is burnt');
    await findText('Saved');
  });

  it('stops when the user types', async () => {
    await openEditor();
    await pressButton('Dictate');
    fireEvent.changeText(await findField('Finding'), 'Typed');
    await emitSpeech('emitFinalText', 'spoken');
    expect(await findField('Finding')).toHaveDisplayValue('Typed');
    await findText('Saved');
  });

  it('stops at the length limit and names it', async () => {
    await addRecord(context, { finding: 'x'.repeat(19_998) });
    await openEditor(/Panel B inspection/);
    await pressButton('Dictate');
    await emitSpeech('emitPartialText', 'lug');
    expect(await findText('The limit is 20,000 characters.')).toBeVisible();
    expect(context.services.speechRecognizer.activeLocale).toBeNull();
  });

  it('frees the microphone when the recorder opens', async () => {
    await openEditor();
    await pressButton('Dictate');
    expect(context.services.speechRecognizer.activeLocale).toBe('en-GB');
    await pressButton('Voice note');
    await findText('Ready to record');
    expect(context.services.speechRecognizer.activeLocale).toBeNull();
  });

  it('links to Settings when its permission is denied', async () => {
    context.services.setControls({ dictation: 'permissionDenied' });
    await openEditor();
    await pressButton('Dictate');
    expect(await findText('Open Settings')).toBeVisible();
  });
});
