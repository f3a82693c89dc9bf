import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

const MAX_QUESTION_LENGTH = 2_000;

interface ComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  isSendDisabled: boolean;
  isStreaming: boolean;
  onSend: () => void;
  onStop: () => void;
}

export function Composer({
  text,
  onChangeText,
  isSendDisabled,
  isStreaming,
  onSend,
  onStop,
}: ComposerProps): ReactElement {
  const colors = useThemeColors();
  const isTooLong = text.length > MAX_QUESTION_LENGTH;
  return (
    <>
      <View className="flex-row items-end gap-2">
        <TextInput
          aria-label="Your question"
          placeholder="Ask about your renovation"
          placeholderTextColor={colors.mutedForeground}
          multiline
          value={text}
          onChangeText={onChangeText}
          className="max-h-32 min-h-11 w-0 flex-1 rounded-[22px] border border-border bg-background px-4 py-2.5 text-input text-foreground outline-none focus:border-primary"
        />
        {isStreaming ? (
          <IconButton
            icon={Square}
            label="Stop"
            variant="tonal"
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Send"
            variant="primary"
            isDisabled={isSendDisabled || isTooLong || !text.trim()}
            onPress={onSend}
          />
        )}
      </View>
      {isTooLong ? (
        <Text role="alert" variant="footnote" color="destructive">
          Keep your question to 2,000 characters
        </Text>
      ) : null}
    </>
  );
}
