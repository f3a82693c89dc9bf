import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { describeSyncStatus } from './describeSyncStatus';
import { Icon } from './Icon';
import { useRootNavigation } from './routes/useRootNavigation';
import { Text } from './Text';
import { useSession } from '../hooks/useSession';
import { useSyncStatus } from '../hooks/useSyncStatus';

interface HeaderSubtitleProps {
  subtitle?: string;
  shouldShowSyncStatus: boolean;
}

function Subtitle({ subtitle }: { subtitle?: string }): ReactElement | null {
  return subtitle ? (
    <Text variant="footnote" color="mutedForeground" numberOfLines={1}>
      {subtitle}
    </Text>
  ) : null;
}

function SyncStatusLine({ subtitle }: { subtitle?: string }): ReactElement {
  const navigation = useRootNavigation();
  const status = useSyncStatus();
  const description = describeSyncStatus(status);
  if (description === null) {
    return <Subtitle subtitle={subtitle} />;
  }
  const color = status.rejectedCount > 0 ? 'warning' : 'mutedForeground';
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('SyncIssues')}
      // The negative margins extend the target over the title without moving the text.
      className="-mb-1 -mt-[22px] flex-row items-center gap-0.5 pb-1 pt-[22px] active:opacity-60"
    >
      <Text
        variant="footnote"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {description}
      </Text>
      {status.rejectedCount > 0 ? (
        <Icon icon={ChevronRight} color={color} size={14} />
      ) : null}
    </Pressable>
  );
}

/** The line under a screen's title. The sync state replaces it when there is something to report. */
export function HeaderSubtitle({
  subtitle,
  shouldShowSyncStatus,
}: HeaderSubtitleProps): ReactElement {
  const isSignedIn = useSession().status === 'signedIn';
  return isSignedIn && shouldShowSyncStatus ? (
    <SyncStatusLine subtitle={subtitle} />
  ) : (
    <Subtitle subtitle={subtitle} />
  );
}
