import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraHandle, CameraViewProps } from '../camera';
import { CameraView } from './CameraView';

const mockOutput = { capturePhoto: jest.fn() };
const mockController = {
  device: { hasTorch: false },
  minZoom: 1,
  maxZoom: 8,
  setZoom: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
};

jest.mock('react-native-vision-camera', () => ({
  usePhotoOutput: jest.fn(() => mockOutput),
  Camera: jest.fn(({ ref }) => {
    ref.current = { controller: mockController };
    return null;
  }),
}));

const { Camera, usePhotoOutput } = jest.requireMock(
  'react-native-vision-camera',
);

afterEach(() => jest.clearAllMocks());

async function startCamera(overrides: Partial<CameraViewProps> = {}) {
  const ref = createRef<CameraHandle>();
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(
    <CameraView
      ref={ref}
      isActive
      isTorchOn={false}
      zoom={1}
      focusPoint={null}
      {...callbacks}
      {...overrides}
    />,
  );
  await act(async () => Camera.mock.lastCall[0].onStarted());
  return { ref, ...callbacks };
}

test('requests JPEG instead of the native container', async () => {
  await startCamera();

  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

test('reports the capabilities once the camera runs', async () => {
  const { onReady } = await startCamera();

  expect(onReady).toHaveBeenCalledWith({
    hasTorch: false,
    minZoom: 1,
    maxZoom: 8,
  });
});

test('copies the photo before its memory is freed', async () => {
  const memory = Uint8Array.of(1, 2, 3);
  mockOutput.capturePhoto.mockResolvedValueOnce({
    getFileDataAsync: async () => memory.buffer,
    dispose: () => memory.fill(0),
  });
  const { ref } = await startCamera();

  expect(await ref.current?.capturePhoto()).toEqual(Uint8Array.of(1, 2, 3));
  expect(memory).toEqual(Uint8Array.of(0, 0, 0));
});

test('leaves the torch alone on a device without one', async () => {
  await startCamera({ isTorchOn: true });

  expect(mockController.setTorchMode).not.toHaveBeenCalled();
});

test('does not report a superseded zoom as a failure', async () => {
  mockController.setZoom.mockRejectedValueOnce(new Error('Cancelled'));

  const { onError } = await startCamera({ zoom: 2 });

  expect(mockController.setZoom).toHaveBeenCalledWith(2);
  expect(onError).not.toHaveBeenCalled();
});
