import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { NOTE_RULE } from '../../../shared/ui/form/fieldRules';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';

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
  const error = NOTE_RULE.safeParse(text).error?.issues[0]?.message;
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
          className="max-h-32 min-h-11 w-0 flex-1 rounded-[22px] border border-border bg-background px-4 py-[11px] text-input leading-5 text-foreground outline-none focus:border-primary"
        />
        {isStreaming ? (
          <IconButton
            icon={CircleStop}
            label="Stop"
            variant="tonal"
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            label="Send"
            variant="primary"
            isDisabled={isSendDisabled || error !== undefined || !text.trim()}
            onPress={onSend}
          />
        )}
      </View>
      {error ? (
        <Text role="alert" variant="footnote" color="destructive">
          {error}
        </Text>
      ) : null}
    </>
  );
}
