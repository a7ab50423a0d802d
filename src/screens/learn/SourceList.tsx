import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { displayToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { ContentSource } from '../../domain/learnItems';
import { size, spacing } from '../../theme/metrics';

function SourceLink({ publisher, title, url }: ContentSource) {
  const { t } = useTranslation('learn');

  function openSource() {
    Linking.openURL(url).catch(() =>
      displayToast({
        kind: 'error',
        message: t('sources.openFailed', { url }),
      }),
    );
  }

  return (
    <Touchable role="link" onPress={openSource} style={styles.link}>
      <View style={styles.publisherRow}>
        <Typography
          variant="captionMedium"
          color="accent"
          style={styles.publisher}
        >
          {publisher}
        </Typography>
        <Icon name="open-in-new" size={18} color="accent" />
      </View>
      <Typography variant="caption" color="textMuted">
        {title}
      </Typography>
    </Touchable>
  );
}

/** Has no card: at large text, the long words of a citation need the full width. */
export function SourceList({ sources }: { sources: ContentSource[] }) {
  const { t } = useTranslation('learn');
  return (
    <>
      <SectionHeading title={t('sources.title', { count: sources.length })} />
      <View>
        {sources.map((source, index) => (
          <View key={index}>
            <Divider />
            <SourceLink {...source} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.minTouchTarget, paddingVertical: spacing.md },
  publisherRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  publisher: { flex: 1 },
});
