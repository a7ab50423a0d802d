import { useWindowDimensions } from 'react-native';
import { Typography } from '../../components/Typography';
import type { ContentTopic, LessonPage } from '../../domain/learnItems';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { LessonPicture } from './LessonPicture';
import { Paragraphs } from './Paragraphs';
import { useContentText } from './useContentText';

const PICTURE_HEIGHT_RATIO = 0.23;

export function LessonPageView({
  page,
  topic,
}: {
  page: LessonPage;
  topic: ContentTopic;
}) {
  const getText = useContentText();
  const { height } = useWindowDimensions();
  useAnnouncement(getText(page.heading));
  return (
    <>
      <LessonPicture
        topic={topic}
        picture={page.picture}
        height={Math.round(height * PICTURE_HEIGHT_RATIO)}
      />
      <Typography role="heading" variant="title">
        {getText(page.heading)}
      </Typography>
      <Paragraphs text={getText(page.text)} />
    </>
  );
}
