import { LESSON_ILLUSTRATIONS } from '../../assets/illustrations/lessonIllustrations';
import type { ContentTopic, LessonPage } from '../../domain/learnItems';
import { TOPIC_APPEARANCES } from './appearances';

interface LessonPictureProps {
  topic: ContentTopic;
  /** The topic's picture replaces one that is absent or from a later release. */
  picture?: LessonPage['picture'];
  height: number;
}

export function LessonPicture({ topic, picture, height }: LessonPictureProps) {
  const Illustration =
    LESSON_ILLUSTRATIONS[
      picture && picture in LESSON_ILLUSTRATIONS
        ? picture
        : TOPIC_APPEARANCES[topic].picture
    ];
  return <Illustration height={height} />;
}
