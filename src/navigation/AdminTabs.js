import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ROUTES, TAB_ICONS} from '@constants/routes';
import {useLayout} from '@hooks/useLayout';
import {ADMIN_SCREENS} from './adminScreens';
import {BottomBar} from './BottomBar';
import {Sidebar} from './Sidebar';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = Object.entries(ADMIN_SCREENS).filter(
  ([name]) => name in TAB_ICONS,
);

const renderSidebar = props => <Sidebar {...props} />;
const renderBottomBar = props => <BottomBar {...props} />;

export function AdminTabs() {
  const {isWide} = useLayout();
  // Removing More makes the navigator select the tab that was open before it.
  const screens = TAB_SCREENS.filter(
    ([name]) => !isWide || name !== ROUTES.more,
  );
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={isWide ? renderSidebar : renderBottomBar}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}>
      {screens.map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
