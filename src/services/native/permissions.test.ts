import { nativePermissions } from './permissions';

const mockCamera = {
  microphonePermissionStatus: 'authorized',
  requestMicrophonePermission: jest.fn(async () => false),
};
jest.mock('react-native-vision-camera', () => ({ VisionCamera: mockCamera }));

beforeEach(() => mockCamera.requestMicrophonePermission.mockClear());

test('sends no system request for a granted permission', async () => {
  mockCamera.microphonePermissionStatus = 'authorized';

  expect(await nativePermissions.request('microphone')).toBe('granted');
  expect(mockCamera.requestMicrophonePermission).not.toHaveBeenCalled();
});

test('requests a permission that was revoked in the system settings', async () => {
  mockCamera.microphonePermissionStatus = 'not-determined';

  expect(await nativePermissions.request('microphone')).toBe('denied');
  expect(mockCamera.requestMicrophonePermission).toHaveBeenCalledTimes(1);
});
