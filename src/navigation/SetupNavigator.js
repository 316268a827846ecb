import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {ROUTES} from '@constants/routes';
import {usePreferredLanguage} from '@hooks/usePreferredLanguage';
import {CreateOrganizationScreen} from '@screens/setup/CreateOrganizationScreen';
import {RegisterDeviceScreen} from '@screens/setup/RegisterDeviceScreen';
import {ResetPasswordScreen} from '@screens/setup/ResetPasswordScreen';
import {SignInScreen} from '@screens/setup/SignInScreen';
import {NavigationRoot} from './NavigationRoot';

const Stack = createNativeStackNavigator();

export function SetupNavigator() {
  usePreferredLanguage();
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen
          name={ROUTES.registerDevice}
          component={RegisterDeviceScreen}
        />
        <Stack.Screen name={ROUTES.signIn} component={SignInScreen} />
        <Stack.Screen
          name={ROUTES.resetPassword}
          component={ResetPasswordScreen}
        />
        <Stack.Screen
          name={ROUTES.createOrganization}
          component={CreateOrganizationScreen}
        />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
