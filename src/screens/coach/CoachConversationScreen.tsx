import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnwellButton } from '../../components/bloodPressure/UnwellButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routeParams';
import { spacing } from '../../theme/metrics';
import { ChatRecommendations } from './ChatRecommendations';
import { CoachHeader } from './CoachHeader';
import { MessageList, type MessageListItem } from './MessageList';
import { ScriptControls } from './ScriptControls';
import { ScriptUnavailableNotice } from './ScriptUnavailableNotice';
import { useActiveScriptId } from './useActiveScriptId';
import { useChatHistory } from './useChatHistory';
import { useScriptChat } from './useScriptChat';

export function CoachConversationScreen({
  route,
}: ScreenProps<'CoachConversation'>) {
  const history = useChatHistory();
  const scriptId = useActiveScriptId(route.params?.scriptId);
  const { items: scriptItems, run, subtitle } = useScriptChat(scriptId);

  const [lastKeyOnMount] = useState(history.items.at(-1)?.key);

  const messageItems: MessageListItem[] = [
    ...history.items,
    ...scriptItems.map((item, index) => ({
      ...item,
      // The script restarts after each stored transcript, with new messages.
      key: `${history.items.at(-1)?.key}/${item.key}`,
      dayLabel: index === 0 ? history.nextDayLabel : undefined,
    })),
  ];
  // The cards open the visit, so that an answer is never pushed out of view by them.
  const visitStartIndex =
    history.items.findIndex(({ key }) => key === lastKeyOnMount) + 1;
  const items = messageItems.map((item, index) =>
    index === visitStartIndex && scriptId === 'menu'
      ? {
          ...item,
          leading: (
            <ChatRecommendations
              isInView={
                index === history.items.length &&
                !run?.turns.some(turn => turn.answer)
              }
            />
          ),
        }
      : item,
  );

  return (
    <Screen scrollable={false} header={<CoachHeader subtitle={subtitle} />}>
      <MessageList
        items={items}
        onOldestReached={history.loadOlderMessages}
        controls={
          <>
            {run ? (
              <ScriptControls scriptId={scriptId} run={run} />
            ) : (
              <View style={styles.notice}>
                <ScriptUnavailableNotice />
              </View>
            )}
            {/* Outside the script: urgent advice never depends on content. */}
            <UnwellButton variant="text" compact style={styles.link} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', marginBottom: spacing.sm },
  link: { maxWidth: '100%' },
});
