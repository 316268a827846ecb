import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {AppText} from '@components/display/AppText';
import {joinDetails} from '@utils/joinDetails';

function describeRefusal(t, {cause, field, ...values}) {
  return t(`importing.causes.${cause}`, {
    ...values,
    context: field,
    field: field && t(`importing.fields.${field}`),
  });
}

function describeChange(t, {field, storedValue, value}) {
  const formatValue = fieldValue =>
    field === 'active' ? t(`answers.${fieldValue ? 'yes' : 'no'}`) : fieldValue;
  return t(
    `importing.preview.${storedValue === null ? 'addition' : 'change'}`,
    {
      field: t(`importing.fields.${field}`),
      storedValue: formatValue(storedValue),
      value: formatValue(value),
    },
  );
}

/** @param {{row: import('@api/schema').components['schemas']['ImportRowResponse']}} props */
export function ImportRow({row}) {
  const {t} = useTranslation();
  const {rowNumber, displayName, badgeId, changes, refusal} = row;
  const details = refusal
    ? [describeRefusal(t, refusal)]
    : changes.map(change => describeChange(t, change));
  return (
    <ListRow
      title={displayName ?? t('importing.preview.noName')}
      subtitle={joinDetails([
        t('importing.preview.row', {rowNumber}),
        badgeId && t('common.badgeNumber', {badgeId}),
      ])}>
      {details.map(detail => (
        <AppText
          key={detail}
          variant="caption"
          color={refusal ? 'danger' : 'text'}
          numberOfLines={6}>
          {detail}
        </AppText>
      ))}
    </ListRow>
  );
}
