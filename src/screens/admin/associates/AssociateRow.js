import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {Avatar} from '@components/display/Avatar';
import {Pill} from '@components/display/Pill';
import {STATUS_TONES} from '@constants/punches';
import {joinDetails} from '@utils/joinDetails';

/** @param {{associate: import('@api/associates').Associate}} props */
export function AssociateRow({associate, onPress}) {
  const {t} = useTranslation();
  const {displayName, badgeId, active, currentJob} = associate;
  const status = active ? associate.status : 'inactive';
  return (
    <ListRow
      leading={<Avatar name={displayName} tone={active ? 'info' : 'neutral'} />}
      title={displayName}
      subtitle={joinDetails([
        t('common.badgeNumber', {badgeId}),
        currentJob?.name,
      ])}
      pill={
        <Pill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
