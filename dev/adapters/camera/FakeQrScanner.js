import {useState} from 'react';
import {FONTS, RADII, SPACING} from '@constants/theme';
import {FakeViewfinder} from './FakeViewfinder';
import {decodeQrCode} from './images';
import {listShownQrCodes} from './shownQrCodes';

const CONTROL_STYLE = {
  position: 'relative',
  padding: SPACING.md,
  border: 0,
  borderRadius: RADII.control,
  background: 'white',
  color: 'black',
  cursor: 'pointer',
  fontFamily: FONTS.medium,
};
const FILE_INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
};

/** Decodes an image file, or one of the codes that the app showed earlier. */
export function FakeQrScanner({style, onScan}) {
  const [hasFailed, setHasFailed] = useState(false);

  async function scanImage(imageUrl) {
    const text = await decodeQrCode(imageUrl).catch(() => null);
    setHasFailed(text === null);
    if (text !== null) {
      onScan(text);
    }
  }

  function scanFile({target}) {
    scanImage(URL.createObjectURL(target.files[0]));
    // Otherwise choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <FakeViewfinder style={style}>
      {listShownQrCodes().map((imageUrl, index) => (
        <button
          key={imageUrl}
          aria-label={`Scan shown code ${index + 1}`}
          onClick={() => scanImage(imageUrl)}
          style={CONTROL_STYLE}>
          <img src={imageUrl} width={56} alt="" />
        </button>
      ))}
      <span style={CONTROL_STYLE}>
        {hasFailed ? 'No QR code found. Try another image' : 'Scan image'}
        <input
          type="file"
          accept="image/*"
          aria-label="Scan image"
          onChange={scanFile}
          style={FILE_INPUT_STYLE}
        />
      </span>
    </FakeViewfinder>
  );
}
