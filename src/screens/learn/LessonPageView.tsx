import { Typography } from '../../components/Typography';
import type { ContentTopic, LessonPage } from '../../domain/learnItems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { LessonPicture } from './LessonPicture';
import { Paragraphs } from './Paragraphs';
import { useContentText } from './useContentText';

export function LessonPageView({
  page,
  topic,
}: {
  page: LessonPage;
  topic: ContentTopic;
}) {
  const getText = useContentText();
  useAnnouncement(getText(page.heading));
  return (
    <>
      <LessonPicture topic={topic} picture={page.picture} />
      <Typography role="heading" variant="title">
        {getText(page.heading)}
      </Typography>
      <Paragraphs text={getText(page.text)} />
    </>
  );
}
