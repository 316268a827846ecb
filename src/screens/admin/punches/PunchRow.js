import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {ListRow} from '@components/cards/ListRow';
import {RowNote} from '@components/cards/RowNote';
import {Avatar} from '@components/display/Avatar';
import {ROUTES} from '@constants/routes';
import {useFormatters} from '@hooks/useFormatters';
import {joinDetails} from '@utils/joinDetails';
import {formatPunchSource, listReasons} from './punchText';
import {PunchTypePill} from './PunchTypePill';

function buildNote(t, punch) {
  if (punch.voided) {
    return {icon: 'cancel', tone: 'neutral', text: t('punches.voided')};
  }
  const reasons = listReasons(punch);
  const labels = reasons.map(({code}) => t(`punches.reasons.${code}.label`));
  if (punch.needsReview) {
    const icon = punch.rejectReason ? 'alert-circle-outline' : 'flag-outline';
    return {icon, tone: reasons[0].tone, text: joinDetails(labels)};
  }
  if (punch.correctedFromId) {
    const text = joinDetails([t('punches.corrected'), ...labels]);
    return {icon: 'pencil-outline', tone: 'info', text};
  }
  const text = joinDetails([t('punches.reviewed'), ...labels]);
  return reasons.length > 0 ? {icon: 'check', tone: 'neutral', text} : null;
}

/** @param {{punch: import('@api/punches').Punch, hasDate?: boolean}} props */
export function PunchRow({punch, hasDate, ...rowProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime, formatDateTime} = useFormatters();
  const time = (hasDate ? formatDateTime : formatTime)(punch.punchTime);
  const note = buildNote(t, punch);
  return (
    <ListRow
      leading={<Avatar name={punch.associate.displayName} />}
      title={punch.associate.displayName}
      subtitle={`${time} · ${formatPunchSource(t, punch)}`}
      pill={<PunchTypePill punch={punch} />}
      hasChevron={false}
      onPress={() =>
        navigation.navigate(ROUTES.punchDetail, {punchId: punch.id})
      }
      {...rowProps}>
      {note && <RowNote {...note} />}
    </ListRow>
  );
}
