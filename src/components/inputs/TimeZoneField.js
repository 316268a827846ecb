import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import moment from 'moment-timezone';
import {SelectField} from './SelectField';

export function getTimeZoneLabel(zone) {
  return zone.split('/').pop().replaceAll('_', ' ');
}

function buildOptions(currentZone) {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([currentZone, ...countryZones.sort(), 'UTC'])].map(
    zone => ({
      value: zone,
      label: getTimeZoneLabel(zone),
      description: zone.split('/')[0],
    }),
  );
}

export function TimeZoneField(fieldProps) {
  const {t} = useTranslation();
  const options = useMemo(
    () => buildOptions(fieldProps.value),
    [fieldProps.value],
  );
  return (
    <SelectField
      label={t('common.timeZone')}
      options={options}
      {...fieldProps}
    />
  );
}
