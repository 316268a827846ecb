import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSettings} from '@api/settings';
import {ROUTES, TAB_ICONS} from '@constants/routes';
import {usePreferredLanguage} from '@hooks/usePreferredLanguage';
import {LiveUpdatesProvider} from '@providers/LiveUpdatesProvider';
import {TimeZoneContext} from '@providers/TimeZoneContext';
import {AdminStartupScreen} from '@screens/admin/AdminStartupScreen';
import {ADMIN_SCREENS} from './adminScreens';
import {AdminTabs} from './AdminTabs';
import {NavigationRoot} from './NavigationRoot';

const Stack = createNativeStackNavigator();

const STACK_SCREENS = Object.entries(ADMIN_SCREENS).filter(
  ([name]) => !(name in TAB_ICONS),
);

/** An unlocked kiosk adds extraScreens, by route name, and opens them through navigationRef. */
export function AdminNavigator({navigationRef, extraScreens = {}}) {
  usePreferredLanguage();
  const settingsQuery = useSettings();
  if (!settingsQuery.data) {
    return <AdminStartupScreen query={settingsQuery} />;
  }
  return (
    <TimeZoneContext value={settingsQuery.data.timeZone}>
      <LiveUpdatesProvider>
        <NavigationRoot ref={navigationRef}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name={ROUTES.adminTabs} component={AdminTabs} />
            {[...STACK_SCREENS, ...Object.entries(extraScreens)].map(
              ([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ),
            )}
          </Stack.Navigator>
        </NavigationRoot>
      </LiveUpdatesProvider>
    </TimeZoneContext>
  );
}
