module.exports = {
  dependencies: {
    // iOS decodes QR codes itself, and this package's ML Kit has no build for
    // arm64 simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
