import {FrontCamera} from './FrontCamera';
import {useQrOutput} from './useQrOutput';

/** Calls `onScan` for every frame that contains a QR code. */
export function QrScanner({style, onScan, onError}) {
  function handleTexts(texts) {
    const text = texts.find(Boolean);
    if (text) {
      onScan(text);
    }
  }

  const output = useQrOutput(handleTexts, onError);
  return <FrontCamera style={style} output={output} onError={onError} />;
}
