import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Card} from '@components/cards/Card';
import {OptionSheet} from '@components/sheets/OptionSheet';
import {savePreferences, selectPreferences} from '@store/preferencesSlice';
import {SettingRow} from './SettingRow';

export function PreferencesCard() {
  const {t} = useTranslation();
  return (
    <Card hasRows title={t('settings.sections.device')}>
      <PreferenceRow
        name="language"
        icon="translate"
        values={['system', 'en', 'es']}
      />
      <PreferenceRow
        name="themeMode"
        icon="theme-light-dark"
        values={['system', 'light', 'dark']}
      />
    </Card>
  );
}

function PreferenceRow({name, icon, values}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const currentValue = useSelector(selectPreferences)[name];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`settings.preferences.${name}`);
  const getLabel = value => t(`settings.options.${value}`);
  return (
    <>
      <SettingRow
        icon={icon}
        title={title}
        values={[getLabel(currentValue)]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={values.map(value => ({value, label: getLabel(value)}))}
          value={currentValue}
          onClose={() => setIsSheetOpen(false)}
          onSelect={value => {
            setIsSheetOpen(false);
            dispatch(savePreferences({[name]: value}));
          }}
        />
      )}
    </>
  );
}
