import {ActivityIndicator, Image, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {usePunchPhoto} from '@api/punches';
import {Card} from '@components/cards/Card';
import {ErrorState} from '@components/feedback/ErrorState';
import {RADII} from '@constants/theme';
import {createStyleHook, useTheme} from '@providers/ThemeProvider';

export function PunchPhotoCard({punch}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const query = usePunchPhoto(punch.id);
  return (
    <Card title={t('punches.detail.photo')}>
      <View style={styles.frame}>
        {query.isPending && <ActivityIndicator color={colors.primaryText} />}
        {query.isLoadingError && (
          <ErrorState error={query.error} onRetry={() => query.refetch()} />
        )}
        {query.data && (
          <Image
            alt={t('punches.detail.photoLabel')}
            source={{uri: query.data}}
            resizeMode="contain"
            style={styles.photo}
          />
        )}
      </View>
    </Card>
  );
}

const PHOTO_HEIGHT = 280;

const useStyles = createStyleHook(colors => ({
  frame: {
    minHeight: PHOTO_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.mutedSurface,
  },
  photo: {width: '100%', height: PHOTO_HEIGHT},
}));
