import {useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import {FrontCamera} from './FrontCamera';

export function PhotoCamera({style, ref, onReady, onError}) {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await output.capturePhotoToFile({}, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <FrontCamera
      style={style}
      output={output}
      onPreviewStarted={onReady}
      onError={onError}
    />
  );
}
