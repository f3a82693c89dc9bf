import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../shared/domain/formatCount';
import { useIsOnline } from '../../../shared/hooks/useIsOnline';
import { useServices } from '../../../shared/hooks/useServices';
import { Banner } from '../../../shared/ui/Banner';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { IconButton } from '../../../shared/ui/IconButton';
import type { ProjectTabProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { OfflineBanner } from '../../sync';
import { Composer } from '../components/Composer';
import { ExchangeList } from '../components/ExchangeList';
import { Welcome } from '../components/Welcome';
import { useConversation } from '../hooks/useConversation';
import { useGuide } from '../hooks/useGuide';
import { useSuggestions } from '../hooks/useSuggestions';

function describeQuota(remainingCount: number | undefined): string {
  return remainingCount === undefined
    ? 'Knows this project'
    : `${formatCount(remainingCount, 'question')} left today`;
}

export function AskScreen({ projectId }: ProjectTabProps<'Ask'>): ReactElement {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const { exchanges, isStreaming, remainingCount, sendQuestion, stopReply } =
    useConversation(projectId);
  const suggestions = useSuggestions(projectId, exchanges);
  const [draft, setDraft] = useState('');
  // Downloads the guide ahead of the first reply that cites it.
  useGuide();

  const isLimitReached = remainingCount === 0 && !isStreaming;
  const isAskingPossible = isOnline && !isLimitReached && !isStreaming;
  const hasExchanges = exchanges.length > 0;
  const hasFailed = exchanges.at(-1)?.status === 'failed';

  async function askQuestion(text: string, id = createId()): Promise<void> {
    if ((await sendQuestion({ id, text })) === 'limitReached') {
      setDraft(current => current || text);
    }
  }

  function sendDraft(): void {
    setDraft('');
    void askQuestion(draft.trim());
  }

  return (
    <Screen
      title="Ask"
      subtitle={describeQuota(remainingCount)}
      actions={
        <IconButton
          icon={BookOpen}
          label="Renovation guide"
          onPress={() => navigation.navigate('Guide')}
        />
      }
      footer={
        <>
          {isOnline ? null : (
            <OfflineBanner message="Connect to ask a question." />
          )}
          {isOnline && isLimitReached ? (
            <Banner
              tone="warning"
              icon={Clock}
              title="Daily limit reached"
              message="It resets at midnight, Singapore time."
            />
          ) : null}
          <Composer
            text={draft}
            onChangeText={setDraft}
            isSendDisabled={!isAskingPossible}
            isStreaming={isStreaming}
            onSend={sendDraft}
            onStop={stopReply}
          />
        </>
      }
    >
      {hasExchanges ? (
        <ExchangeList
          exchanges={exchanges}
          onRetry={
            isAskingPossible
              ? ({ id, text }) => void askQuestion(text, id)
              : undefined
          }
        />
      ) : (
        <Welcome
          suggestions={suggestions}
          isDisabled={!isAskingPossible}
          onSelect={text => void askQuestion(text)}
        />
      )}
      {hasExchanges && isAskingPossible && !hasFailed ? (
        <View className="px-4 py-2">
          <ChipRow>
            {suggestions.map(text => (
              <Chip
                key={text}
                variant="suggestion"
                label={text}
                onPress={() => void askQuestion(text)}
              />
            ))}
          </ChipRow>
        </View>
      ) : null}
    </Screen>
  );
}
