import { useWindowDimensions } from 'react-native';
import { LESSON_ILLUSTRATIONS } from '../../assets/illustrations/lessonIllustrations';
import type { ContentTopic, LessonPage } from '../../domain/learnItems';
import { TOPIC_APPEARANCES } from './appearances';

const WINDOW_HEIGHT_RATIO = 0.23;

interface LessonPictureProps {
  topic: ContentTopic;
  /** The topic's picture replaces one that is absent or from a later release. */
  picture?: LessonPage['picture'];
  /** Defaults to a share of the window's height. */
  height?: number;
}

export function LessonPicture({ topic, picture, height }: LessonPictureProps) {
  const { height: windowHeight } = useWindowDimensions();
  const Illustration =
    LESSON_ILLUSTRATIONS[
      picture && picture in LESSON_ILLUSTRATIONS
        ? picture
        : TOPIC_APPEARANCES[topic].picture
    ];
  return (
    <Illustration
      height={height ?? Math.round(windowHeight * WINDOW_HEIGHT_RATIO)}
    />
  );
}
