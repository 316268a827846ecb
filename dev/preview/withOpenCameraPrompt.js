const cameraAccess = {
  status: 'undetermined',
  requestPermission: () => new Promise(() => {}),
};

/** Returns adapters whose camera permission prompt is never answered. */
export function withOpenCameraPrompt(adapters) {
  return {
    ...adapters,
    camera: {...adapters.camera, useCameraAccess: () => cameraAccess},
  };
}
