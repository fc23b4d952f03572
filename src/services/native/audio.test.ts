import { createAudioPlayer, createAudioRecorder } from './audio';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  startRecorder: jest.fn(),
  startPlayer: jest.fn(),
};
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

afterEach(() => jest.clearAllMocks());

test('records to a plain path with a preset and metering', async () => {
  await createAudioRecorder().start('/cache/a.m4a', jest.fn());

  expect(mockSound.startRecorder).toHaveBeenCalledWith(
    '/cache/a.m4a',
    { AudioQuality: 'low' },
    true,
  );
});

test.each([
  [undefined, -160],
  [-Infinity, -160],
  [-20, -20],
  [3, 0],
])('reports a metering of %d as %d dB', async (currentMetering, levelDb) => {
  const onProgress = jest.fn();
  await createAudioRecorder().start('/cache/a.m4a', onProgress);

  mockSound.addRecordBackListener.mock.lastCall[0]({
    currentPosition: 100,
    currentMetering,
  });

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 100, levelDb });
});

test('adds the playback listener before playback starts', async () => {
  await createAudioPlayer().start('/a.m4a', { onProgress() {}, onEnd() {} });

  expect(
    mockSound.addPlayBackListener.mock.invocationCallOrder[0],
  ).toBeLessThan(mockSound.startPlayer.mock.invocationCallOrder[0]);
});
