import {Camera} from 'react-native-vision-camera';

export function FrontCamera({output, ...cameraProps}) {
  return (
    <Camera
      device="front"
      isActive
      outputs={[output]}
      orientationSource="interface"
      // Android's default surface ignores rounded corners.
      implementationMode="compatible"
      {...cameraProps}
    />
  );
}
