import {useEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import BottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@components/buttons/IconButton';
import {AppText} from '@components/display/AppText';
import {SIZES, SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';

const MODAL_PROPS = {
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
};

// The default on Android, 'height', keeps the first layout's height after a rotation.
const AVOIDING_VIEW_PROPS = {behavior: 'padding'};

/**
 * A bottom sheet that is open while it is mounted. Its height follows its
 * content, unless `isTall` fixes it for a list. `onBack` replaces closing as
 * the action of Android's back button.
 */
export function Sheet({title, onClose, onBack, isTall, footer, children}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef(null);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.open();
  }, []);

  return (
    <BottomSheet
      ref={sheetRef}
      onClose={onClose}
      openDuration={0}
      closeDuration={0}
      customModalProps={{...MODAL_PROPS, onRequestClose: onBack ?? onClose}}
      customAvoidingViewProps={AVOIDING_VIEW_PROPS}
      customStyles={{
        wrapper: styles.wrapper,
        container: [styles.container, isTall && styles.tall, {paddingBottom}],
      }}>
      {Boolean(title) && (
        <View style={styles.header}>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
      )}
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </BottomSheet>
  );
}

const useStyles = createStyleHook(colors => ({
  wrapper: {backgroundColor: colors.scrim},
  container: {
    height: 'auto',
    maxHeight: '88%',
    maxWidth: SIZES.form,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    gap: SPACING.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: SPACING.xl,
    borderTopRightRadius: SPACING.xl,
    backgroundColor: colors.surface,
  },
  tall: {height: '80%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  title: {flex: 1},
  footer: {gap: SPACING.md, paddingTop: SPACING.xs},
}));
