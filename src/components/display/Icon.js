import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@providers/ThemeProvider';

export function Icon({name, size = 22, color = 'secondaryText'}) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
