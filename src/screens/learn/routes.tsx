import { Stack } from '../../navigation/Stack';

export type LearnRouteParams = { ContentItem: { itemId: string } };

export const learnScreens = <Stack.Group>{null}</Stack.Group>;
