import {useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {TimeZoneContext} from '@providers/TimeZoneContext';
import {createFormatters} from '@utils/formatters';

export function useFormatters() {
  const {language} = useTranslation().i18n;
  const timeZone = useContext(TimeZoneContext);
  return useMemo(
    () => createFormatters(language, timeZone),
    [language, timeZone],
  );
}
