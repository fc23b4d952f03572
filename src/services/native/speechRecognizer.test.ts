import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createSpeechRecognizer } from './speechRecognizer';

const mockRequestPermission = jest.fn(async () => true);
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestMicrophonePermission: mockRequestPermission },
}));

// Only the native module is faked: the library's patched JavaScript runs.
const nativeModule = {
  addListener() {},
  removeListeners() {},
  getOnDeviceLocales: async () => ['de-DE'],
  startSpeech: jest.fn((_locale, callback) => callback(false)),
  stopSpeech: jest.fn(callback => callback(false)),
  destroySpeech: jest.fn(callback => callback(false)),
};
NativeModules.Voice = nativeModule;

const recognizer = createSpeechRecognizer();

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await Promise.all([recognizer.stop(), jest.runAllTimersAsync()]);
  jest.clearAllMocks();
});

async function startDictation() {
  const events: unknown[] = [];
  await recognizer.start('de-DE', {
    onPartialText: partial => events.push({ partial }),
    onFinalText: final => events.push({ final }),
    onEnd: end => events.push({ end }),
  });
  return events;
}

async function emitEvent(name: string, payload = {}) {
  DeviceEventEmitter.emit(name, payload);
  await jest.advanceTimersByTimeAsync(0);
}

test('lists on-device locales without a prompt', async () => {
  expect(await recognizer.getOnDeviceLocales()).toEqual(['de-DE']);
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test('reports partial text, final text and the end in order', async () => {
  const events = await startDictation();

  await emitEvent('onSpeechPartialResults', { value: ['Klem'] });
  await emitEvent('onSpeechResults', { value: ['Klemme lose'] });
  await emitEvent('onSpeechEnd');

  expect(events).toEqual([
    { partial: 'Klem' },
    { final: 'Klemme lose' },
    { end: null },
  ]);
});

test('commits the partial text when the final result is empty', async () => {
  const events = await startDictation();

  await emitEvent('onSpeechPartialResults', { value: ['Klemme'] });
  await emitEvent('onSpeechResults', { value: [] });
  await emitEvent('onSpeechEnd');

  expect(events).toContainEqual({ final: 'Klemme' });
});

test.each([
  ['6', null],
  ['no_speech', null],
  ['permission_denied', 'permissionDenied'],
  ['dictation_disabled', 'disabled'],
  ['on_device_unavailable', 'failed'],
])('ends once after the error %s', async (code, end) => {
  const events = await startDictation();

  await emitEvent('onSpeechError', { error: { code } });
  await emitEvent('onSpeechEnd');

  expect(events).toEqual([{ end }]);
  expect(nativeModule.destroySpeech).toHaveBeenCalledTimes(1);
});

test('does not listen after the microphone is refused', async () => {
  mockRequestPermission.mockResolvedValueOnce(false);

  expect(await startDictation()).toEqual([{ end: 'permissionDenied' }]);
  expect(nativeModule.startSpeech).not.toHaveBeenCalled();
});

test('does not listen when stopped during the permission prompt', async () => {
  const [events] = await Promise.all([startDictation(), recognizer.stop()]);

  expect(events).toEqual([{ end: null }]);
  expect(nativeModule.startSpeech).not.toHaveBeenCalled();
});

test('defers stop until the speech permission prompt has closed', async () => {
  nativeModule.startSpeech.mockImplementationOnce((_locale, callback) =>
    setTimeout(callback, 10_000),
  );
  startDictation();
  await jest.advanceTimersByTimeAsync(0);

  recognizer.stop();
  await jest.advanceTimersByTimeAsync(9_000);
  expect(nativeModule.stopSpeech).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(nativeModule.stopSpeech).toHaveBeenCalledTimes(1);
});

test('waits for the final result after stop', async () => {
  const events = await startDictation();

  const stopping = recognizer.stop();
  await emitEvent('onSpeechResults', { value: ['Klemme'] });
  await emitEvent('onSpeechEnd');
  await stopping;

  expect(events).toEqual([{ final: 'Klemme' }, { end: null }]);
});

test('ends after a timeout when stop gets no result', async () => {
  const events = await startDictation();

  await Promise.all([recognizer.stop(), jest.runAllTimersAsync()]);

  expect(events).toEqual([{ end: null }]);
});

test('sends a new session’s text only to its own listener', async () => {
  const firstEvents = await startDictation();
  await emitEvent('onSpeechEnd');
  const secondEvents = await startDictation();

  await emitEvent('onSpeechPartialResults', { value: ['Zwei'] });

  expect(firstEvents).toEqual([{ end: null }]);
  expect(secondEvents).toEqual([{ partial: 'Zwei' }]);
});
