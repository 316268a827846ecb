import {useObjectOutput} from 'react-native-vision-camera';

// A new array on each render would reconfigure the camera.
const OBJECT_TYPES = ['qr'];

export function useQrOutput(onTexts) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => onTexts(objects.map(({value}) => value)),
  });
}
