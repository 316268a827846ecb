import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would reconfigure the camera.
const BARCODE_FORMATS = ['qr-code'];

export function useQrOutput(onTexts, onError) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onTexts(barcodes.map(code => code.rawValue)),
    onError,
  });
}
