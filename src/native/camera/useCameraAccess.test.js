import {act, renderHook} from '@testing-library/react-native';
import * as VisionCamera from 'react-native-vision-camera';
import {useCameraAccess} from './useCameraAccess';

jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));

async function getCameraStatus(permission, devicePromise) {
  VisionCamera.useCameraPermission.mockReturnValue({status: permission});
  VisionCamera.getDefaultCameraDevice.mockReturnValue(devicePromise);
  const {result} = renderHook(useCameraAccess);
  await act(async () => {});
  return result.current.status;
}

test('reports a restricted camera as denied', async () => {
  const status = await getCameraStatus('restricted', Promise.resolve({}));

  expect(status).toBe('denied');
});

test('reports a device without a front camera as unavailable', async () => {
  const status = await getCameraStatus('authorized', Promise.resolve());

  expect(status).toBe('unavailable');
});

test('does not report unavailable while the lookup is pending', async () => {
  const status = await getCameraStatus('authorized', new Promise(() => {}));

  expect(status).toBe('granted');
});
