import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { displayToast } from '../../components/toast';
import type { ContentSource } from '../../domain/learnItems';

export function SourceList({ sources }: { sources: ContentSource[] }) {
  const { t } = useTranslation('learn');

  function openSource(url: string) {
    Linking.openURL(url).catch(() =>
      displayToast({
        kind: 'error',
        message: t('sources.openFailed', { url }),
      }),
    );
  }

  return (
    <>
      <SectionHeading title={t('sources.title', { count: sources.length })} />
      <RowGroup>
        {sources.map(({ publisher, title, url }, index) => (
          <ListRow
            key={index}
            role="link"
            title={publisher}
            subtitle={title}
            trailingIcon="open-in-new"
            onPress={() => openSource(url)}
          />
        ))}
      </RowGroup>
    </>
  );
}
