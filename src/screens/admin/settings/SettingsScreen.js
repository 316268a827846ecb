import {useTranslation} from 'react-i18next';
import {useSettings} from '@api/settings';
import {AppText} from '@components/display/AppText';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {TwoColumns} from '@components/layout/TwoColumns';
import {useLayout} from '@hooks/useLayout';
import {useAdapters} from '@providers/ServicesProvider';
import {AccountCard} from './AccountCard';
import {OrganizationCard} from './OrganizationCard';
import {PreferencesCard} from './PreferencesCard';

const MIN_TWO_COLUMN_WIDTH = 1000;

export function SettingsScreen() {
  const {t} = useTranslation();
  const {deviceInfo} = useAdapters();
  const query = useSettings();
  const hasTwoColumns = useLayout().width >= MIN_TWO_COLUMN_WIDTH;

  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollContent query={query}>
        <QueryContent query={query}>
          {settings => (
            <TwoColumns
              isSideBySide={hasTwoColumns}
              left={<OrganizationCard settings={settings} />}
              right={
                <>
                  <AccountCard />
                  <PreferencesCard />
                </>
              }
            />
          )}
        </QueryContent>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('settings.appVersion', {version: deviceInfo.getAppVersion()})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
