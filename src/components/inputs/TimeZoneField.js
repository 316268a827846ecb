import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import moment from 'moment-timezone';
import {SelectField} from './SelectField';

export function getTimeZoneLabel(zone) {
  return zone.split('/').pop().replaceAll('_', ' ');
}

function getRegionLabel(t, zone) {
  const [region] = zone.split('/');
  return t(`timeZoneRegions.${region}`, {defaultValue: region});
}

function buildOptions(t, currentZone) {
  const countryZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([currentZone, ...countryZones.sort(), 'UTC'])].map(
    zone => ({
      value: zone,
      label: getTimeZoneLabel(zone),
      description: getRegionLabel(t, zone),
    }),
  );
}

export function TimeZoneField(fieldProps) {
  const {t} = useTranslation();
  const options = useMemo(
    () => buildOptions(t, fieldProps.value),
    [t, fieldProps.value],
  );
  return (
    <SelectField
      label={t('common.timeZone')}
      options={options}
      {...fieldProps}
    />
  );
}
