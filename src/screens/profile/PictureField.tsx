import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { PictureDraft } from './usePictureDraft';

interface PictureFieldProps {
  draft: PictureDraft;
  disabled: boolean;
}

export function PictureField({ draft, disabled }: PictureFieldProps) {
  const { t } = useTranslation('feedback');
  const { colors } = useTheme();
  const { picture, errorCode } = draft;

  return (
    <>
      {errorCode && <Notice kind="error" message={t(`errors.${errorCode}`)} />}
      {picture ? (
        <Card>
          <Image
            accessible
            role="img"
            aria-label={t('picture.preview')}
            source={{ uri: picture.uri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={[styles.preview, { backgroundColor: colors.background }]}
          />
          <View style={styles.caption}>
            <Typography numberOfLines={2} style={styles.fileName}>
              {picture.fileName}
            </Typography>
            <IconButton
              icon="trash-can-outline"
              label={t('picture.remove')}
              disabled={disabled}
              onPress={draft.removePicture}
            />
          </View>
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            icon="image-plus-outline"
            tone="accent"
            title={t('picture.add')}
            subtitle={t('picture.hint')}
            disabled={disabled}
            onPress={draft.pickPicture}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', height: 160, borderRadius: radius.card },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileName: { flex: 1 },
});
