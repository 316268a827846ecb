import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';

/** The children are the next actions. */
export function EmptyState({icon, tone, title, message, children}) {
  const styles = useStyles();
  const {isShort} = useLayout();
  return (
    <View style={styles.container}>
      {!isShort && <IconChip icon={icon} tone={tone} size={72} />}
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: {maxWidth: 420, gap: SPACING.xs},
}));
