import {useNavigation} from '@react-navigation/native';
import {Button} from '@components/buttons/Button';
import {ROUTES} from '@constants/routes';

/** A card's action, which opens the Punches tab on `filter`. */
export function PunchesLink({label, filter}) {
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      size="small"
      label={label}
      onPress={() => navigation.navigate(ROUTES.punches, {filter})}
    />
  );
}
