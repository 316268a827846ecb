import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAdapters} from '@providers/ServicesProvider';
import {selectPreferences} from '@store/preferencesSlice';
import {resolveLanguage} from '@translations/createTranslator';

/** Applies the administrator's language. The kiosk uses the organization's instead. */
export function usePreferredLanguage() {
  const {changeLanguage} = useTranslation().i18n;
  const {locale} = useAdapters();
  const {language} = useSelector(selectPreferences);
  useLayoutEffect(() => {
    changeLanguage(
      resolveLanguage(language === 'system' ? locale.getLanguage() : language),
    );
  }, [changeLanguage, language, locale]);
}
