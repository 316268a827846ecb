import {useSelector} from 'react-redux';
import {selectAdmin} from '@store/sessionSlice';
import {AdminNavigator} from './AdminNavigator';
import {SetupNavigator} from './SetupNavigator';

export function RootNavigator() {
  return useSelector(selectAdmin) ? <AdminNavigator /> : <SetupNavigator />;
}
