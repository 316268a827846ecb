import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {SPACING} from '@constants/theme';
import {createStyleHook} from '@providers/ThemeProvider';
import {useKioskLayout} from '@screens/kiosk/common/useKioskLayout';
import {BrandPanel} from './BrandPanel';

/** A screen for a form from useApiForm, shown before anyone is signed in. */
export function SetupLayout({
  title,
  message,
  form,
  submitLabel,
  onBack,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isTablet, hasTwoPanes} = useKioskLayout();
  const margin = {
    marginTop: hasTwoPanes ? insets.top : 0,
    marginRight: insets.right,
    marginBottom: insets.bottom,
  };
  return (
    <View style={[styles.screen, hasTwoPanes && styles.twoPanes]}>
      <BrandPanel isTablet={isTablet} isLandscape={hasTwoPanes} />
      <KeyboardAvoidingView behavior="padding" style={styles.pane}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={margin}
          contentContainerStyle={[styles.content, isTablet && styles.centered]}>
          <View>
            {onBack && (
              <Button
                variant="text"
                size="small"
                icon="chevron-left"
                label={t('common.back')}
                onPress={onBack}
                style={styles.back}
              />
            )}
            <AppText variant="largeTitle" role="heading">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </View>
          {children}
          {form.submitError && (
            <Banner tone="danger" message={form.submitError} />
          )}
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          {footer}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.surface},
  twoPanes: {flexDirection: 'row'},
  pane: {flex: 1},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  centered: {justifyContent: 'center'},
  back: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.lg,
  },
}));
