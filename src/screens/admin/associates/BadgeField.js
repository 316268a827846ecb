import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@components/inputs/TextField';
import {stripReaderFraming} from '@kiosk/readerInput';

/** Focus selects the existing badge ID, so that a card read replaces it. */
export function BadgeField({value, error, onChange}) {
  const {t} = useTranslation();
  // The selection is applied after the focus event. In an empty field, it could
  // only select a reader's first characters, which the next ones would replace.
  const [hasTextBeforeFocus, setHasTextBeforeFocus] = useState(value !== '');
  return (
    <TextField
      label={t('associates.editor.badgeId')}
      hint={t('associates.editor.badgeHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus={hasTextBeforeFocus}
      value={value}
      error={error}
      onChange={text => onChange(stripReaderFraming(text))}
      onBlur={() => setHasTextBeforeFocus(value !== '')}
    />
  );
}
