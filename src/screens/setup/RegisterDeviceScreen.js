import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useQuery} from '@tanstack/react-query';
import * as yup from 'yup';
import {Button} from '@components/buttons/Button';
import {AppText} from '@components/display/AppText';
import {Banner} from '@components/feedback/Banner';
import {TextField} from '@components/inputs/TextField';
import {ROUTES} from '@constants/routes';
import {FONTS, SIZES, SPACING} from '@constants/theme';
import {useApiForm} from '@hooks/useApiForm';
import {countUnsentPunches} from '@kiosk/createPunchQueue';
import {useAdapters} from '@providers/ServicesProvider';
import {createStyleHook} from '@providers/ThemeProvider';
import {registerDevice} from '@store/kioskSlice';
import {SetupLayout} from './SetupLayout';

const CODE_LENGTH = 8;

function normalizeCode(text) {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

export function RegisterDeviceScreen({navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {storage} = useAdapters();
  const {data: unsentCount} = useQuery({
    queryKey: ['unsentCount'],
    queryFn: () => countUnsentPunches(storage),
    gcTime: 0,
  });
  const lengthMessage = t('setup.register.codeLength');
  const form = useApiForm({
    initialValues: {code: ''},
    validationSchema: yup.object({
      code: yup
        .string()
        .required(lengthMessage)
        .length(CODE_LENGTH, lengthMessage),
    }),
    fieldsByErrorCode: {code_invalid: 'code'},
    onSubmit: ({code}) => dispatch(registerDevice(code)),
  });
  const codeProps = form.getInputProps('code');

  return (
    <SetupLayout
      title={t('setup.register.title')}
      message={t('setup.register.message')}
      form={form}
      submitLabel={t('setup.register.submit')}
      footer={
        <View style={styles.footer}>
          <AppText color="secondaryText" isCentered>
            {t('setup.register.adminPrompt')}
          </AppText>
          <Button
            variant="secondary"
            label={t('setup.signIn.title')}
            onPress={() => navigation.navigate(ROUTES.signIn)}
          />
          <Button
            variant="text"
            label={t('setup.createOrganization.title')}
            onPress={() => navigation.navigate(ROUTES.createOrganization)}
          />
        </View>
      }>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('setup.register.unsent', {count: unsentCount})}
        />
      )}
      <TextField
        {...codeProps}
        label={t('setup.register.code')}
        onChange={text => codeProps.onChange(normalizeCode(text))}
        onSubmitEditing={form.submitForm}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="go"
        inputStyle={styles.code}
      />
    </SetupLayout>
  );
}

const useStyles = createStyleHook(colors => ({
  code: {
    minHeight: SIZES.kioskTarget,
    fontFamily: FONTS.medium,
    fontSize: 26,
    letterSpacing: 6,
    textAlign: 'center',
  },
  footer: {
    gap: SPACING.md,
    marginTop: SPACING.lg,
    paddingTop: SPACING.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
