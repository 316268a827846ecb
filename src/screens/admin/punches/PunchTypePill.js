import {useTranslation} from 'react-i18next';
import {Pill} from '@components/display/Pill';
import {PUNCH_TONES} from '@constants/punches';

/** Shows the punch's type, in its color only if the punch counts. */
export function PunchTypePill({punch}) {
  const {t} = useTranslation();
  const isCounted = !punch.voided && !punch.rejectReason;
  return (
    <Pill
      label={t(`punches.types.${punch.type}`)}
      tone={isCounted ? PUNCH_TONES[punch.type] : 'neutral'}
    />
  );
}
