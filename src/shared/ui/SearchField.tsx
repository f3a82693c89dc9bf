import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useThemeColors } from './theme/useThemeColors';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  autoFocus?: boolean;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  autoFocus,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-border bg-card pl-3.5">
      <Icon icon={Search} color="mutedForeground" size={18} />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        autoFocus={autoFocus}
        placeholderTextColor={colors.mutedForeground}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 w-0 flex-1 py-2 text-input text-foreground"
      />
      {value ? (
        <IconButton
          icon={X}
          label="Clear search"
          variant="muted"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}
