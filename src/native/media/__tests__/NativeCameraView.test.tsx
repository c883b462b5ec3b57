import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { NativeCameraView } from '../NativeCameraView';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/documents' } },
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

async function renderCamera(devices) {
  const image = { saveToFileAsync: jest.fn(), dispose: jest.fn() };
  const capturePhoto = jest.fn(async () => ({
    toImageAsync: async () => image,
    dispose: jest.fn(),
  }));
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  usePhotoOutput.mockReturnValue({ capturePhoto });
  getDefaultCameraDevice.mockImplementation(
    async position => devices[position],
  );
  render(<NativeCameraView {...props} position="back" isActive />);
  await act(async () => {});
  return { ...props, capturePhoto };
}

test('reports a device without a camera', async () => {
  const { onUnavailable } = await renderCamera({});

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('uses the front camera when it is the only one', async () => {
  const { onReady, onUnavailable } = await renderCamera({
    front: { hasFlash: false },
  });

  Camera.mock.lastCall[0].onConfigured();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: false, canFlip: false });
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('captures without the flash on a camera that has none', async () => {
  const { ref, capturePhoto } = await renderCamera({
    back: { hasFlash: false },
  });

  await ref.current.capturePhoto('temporary/a.jpg', true);

  expect(capturePhoto).toHaveBeenCalledWith({ flashMode: 'off' }, {});
});
