import {View} from 'react-native';
import {AppText} from '@components/display/AppText';
import {IconChip} from '@components/display/IconChip';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from './useKioskLayout';

/** A centered message that is readable from a distance. The children are the next actions. */
export function KioskMessage({icon, tone, title, message, style, children}) {
  const styles = useStyles();
  const {isTablet, isShort} = useKioskLayout();
  return (
    <View style={[styles.container, style]}>
      {!isShort && (
        <IconChip icon={icon} tone={tone} size={isTablet ? 128 : 88} />
      )}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isTablet ? 'display' : 'largeTitle'}
          isCentered>
          {title}
        </AppText>
        <AppText variant="kioskBody" color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  text: {maxWidth: 640, gap: SPACING.sm},
  actions: {width: '100%', maxWidth: 360, gap: SPACING.md},
}));
