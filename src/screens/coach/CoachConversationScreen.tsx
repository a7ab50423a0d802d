import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { UnwellSheet } from '../../components/bloodPressure/UnwellSheet';
import { Screen } from '../../components/Screen';
import { selectDueScriptId } from '../../redux/coach/dueScripts';
import { useAppSelector } from '../../redux/hooks';
import { CoachHeader } from './CoachHeader';
import { MessageList } from './MessageList';
import { ScriptControls } from './ScriptControls';
import { ScriptUnavailableNotice } from './ScriptUnavailableNotice';
import { useChatHistory } from './useChatHistory';
import { useScriptChat } from './useScriptChat';

export function CoachConversationScreen() {
  const { t } = useTranslation('coach');
  const [isUnwellSheetVisible, setIsUnwellSheetVisible] = useState(false);
  const history = useChatHistory();
  const scriptId = useAppSelector(selectDueScriptId) ?? 'menu';
  const { items: scriptItems, run, subtitle } = useScriptChat(scriptId);

  const items = [
    ...history.items,
    ...scriptItems.map((item, index) => ({
      ...item,
      // The script restarts after each stored transcript, with new messages.
      key: `${history.items.at(-1)?.key}/${item.key}`,
      dayLabel: index === 0 ? history.nextDayLabel : undefined,
    })),
  ];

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
              <ScriptUnavailableNotice />
            )}
            {/* Outside the script: urgent advice never depends on content. */}
            <ActionButton
              variant="text"
              compact
              label={t('feelUnwell')}
              onPress={() => setIsUnwellSheetVisible(true)}
            />
          </>
        }
      />
      <UnwellSheet
        visible={isUnwellSheetVisible}
        onClose={() => setIsUnwellSheetVisible(false)}
      />
    </Screen>
  );
}
