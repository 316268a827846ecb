import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Logo} from '@components/display/Logo';
import {Banner} from '@components/feedback/Banner';
import {Row} from '@components/layout/Row';
import {SPACING} from '@constants/theme';
import {useLayout} from '@hooks/useLayout';
import {createStyleHook} from '@providers/ThemeProvider';
import {BrandPanel} from './BrandPanel';

const MIN_BRAND_PANEL_HEIGHT = 600;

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
  const {isLandscape, height} = useLayout();
  const hasBrandPanel = isLandscape && height >= MIN_BRAND_PANEL_HEIGHT;
  return (
    <View style={styles.screen}>
      {hasBrandPanel && <BrandPanel />}
      <KeyboardAvoidingView behavior="padding" style={styles.pane}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{marginTop: insets.top, marginBottom: insets.bottom}}
          contentContainerStyle={styles.content}>
          <Row style={styles.topRow}>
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
            {!hasBrandPanel && <Logo />}
          </Row>
          <View>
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
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.surface},
  pane: {flex: 1},
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  topRow: {justifyContent: 'space-between'},
  back: {marginLeft: -SPACING.lg},
}));
