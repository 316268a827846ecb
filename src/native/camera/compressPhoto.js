import ImageResizer from '@bam.tech/react-native-image-resizer';
import {readDataUrl} from '@utils/readDataUrl';

const MAX_SIDE_PIXELS = 640;
const JPEG_QUALITY = 70;

export async function compressPhoto(photoUri) {
  const {uri} = await ImageResizer.createResizedImage(
    photoUri,
    MAX_SIDE_PIXELS,
    MAX_SIDE_PIXELS,
    'JPEG',
    JPEG_QUALITY,
  );
  const response = await fetch(uri);
  const dataUrl = await readDataUrl(await response.blob());
  return dataUrl.split(',')[1];
}
