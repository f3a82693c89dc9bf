import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '../../../shared/ui/EmptyState';
import { Icon } from '../../../shared/ui/Icon';
import { ListCard } from '../../../shared/ui/ListCard';
import { ListRow } from '../../../shared/ui/ListRow';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';

/** Below this, the full-size illustration would push the suggestions off the screen. */
const COMPACT_WINDOW_HEIGHT = 780;

interface WelcomeProps {
  suggestions: string[];
  isDisabled: boolean;
  onSelect: (text: string) => void;
}

/** The body of a conversation without messages. */
export function Welcome({
  suggestions,
  isDisabled,
  onSelect,
}: WelcomeProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <ScreenScroll>
      <EmptyState
        size={isCompact ? 'compact' : 'regular'}
        illustration="chat"
        title="Ask about this renovation"
        message="The AI assistant reads your costs and schedule, and a guide to Singapore's rules."
      />
      <ListCard>
        {suggestions.map(text => (
          <ListRow
            key={text}
            title={text}
            titleWeight="regular"
            trailing={
              <Icon icon={ArrowUpRight} color="primaryText" size={18} />
            }
            isDisabled={isDisabled}
            onPress={() => onSelect(text)}
          />
        ))}
      </ListCard>
    </ScreenScroll>
  );
}
