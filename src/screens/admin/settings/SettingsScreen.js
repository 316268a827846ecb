import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSettings} from '@api/settings';
import {AppText} from '@components/display/AppText';
import {QueryContent} from '@components/feedback/QueryContent';
import {Screen} from '@components/layout/Screen';
import {ScrollContent} from '@components/layout/ScrollContent';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {useAdapters} from '@providers/ServicesProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {AccountCard} from './AccountCard';
import {OrganizationCard} from './OrganizationCard';
import {PreferencesCard} from './PreferencesCard';

const MIN_TWO_COLUMN_WIDTH = 1000;

export function SettingsScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {deviceInfo} = useAdapters();
  const query = useSettings();
  const hasTwoColumns = useLayout().width >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollContent query={query}>
        <QueryContent query={query}>
          {settings => (
            <View style={[styles.stack, hasTwoColumns && styles.columns]}>
              <View style={columnStyle}>
                <OrganizationCard settings={settings} />
              </View>
              <View style={columnStyle}>
                <AccountCard />
                <PreferencesCard />
              </View>
            </View>
          )}
        </QueryContent>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('settings.appVersion', {version: deviceInfo.getAppVersion()})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(() => ({
  stack: {gap: SPACING.lg},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
}));
