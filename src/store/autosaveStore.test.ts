import { AppError } from '../domain/errors';
import { AUTOSAVE_DELAY_MS, createAutosaveStore } from './autosaveStore';

function createSubject() {
  const { getState } = createAutosaveStore();
  const save = jest.fn(async () => undefined);
  const schedule = (key, value) =>
    getState().schedule(key, { value, save: () => save(value) });
  return { getState, save, schedule };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves only the latest value of a key after the delay', async () => {
  const { save, schedule } = createSubject();
  schedule('title', 'P');
  schedule('title', 'Panel');
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(save.mock.calls).toEqual([['Panel']]);
});

it('saves during continuous typing', async () => {
  const { save, schedule } = createSubject();
  for (const value of ['a', 'ab', 'abc']) {
    schedule('finding', value);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 3);
  }
  expect(save).toHaveBeenCalledWith('abc');
});

it('keeps an edit that arrives while its key is being saved', async () => {
  const { getState, save, schedule } = createSubject();
  save.mockImplementationOnce(async () => schedule('title', 'Panel B'));
  schedule('title', 'Panel');
  await getState().flush();
  await getState().flush();
  expect(save).toHaveBeenLastCalledWith('Panel B');
});

it('keeps a failed edit and reports the failure', async () => {
  const { getState, save, schedule } = createSubject();
  const error = new AppError('storageFull', 'Disk is full');
  save.mockRejectedValueOnce(error);
  schedule('title', 'Panel');
  await expect(getState().flush()).rejects.toBe(error);
  expect([getState().status, getState().getPendingValue('title')]).toEqual([
    'failed',
    'Panel',
  ]);
});

it('saves a failed edit on the next flush', async () => {
  const { getState, save, schedule } = createSubject();
  save.mockRejectedValueOnce(new Error('Write failed'));
  schedule('title', 'Panel');
  await getState()
    .flush()
    .catch(() => undefined);
  await getState().flush();
  expect(getState().status).toBe('saved');
});

it('discards only the edits under a prefix', async () => {
  const { getState, save, schedule } = createSubject();
  schedule('first/title', 'Deleted');
  schedule('second/title', 'Kept');
  await getState().discard('first');
  await getState().flush();
  expect(save.mock.calls).toEqual([['Kept']]);
});
