import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  showMessage,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { SHADOWS } from './theme/shadows';

const NOTICE_KINDS = {
  success: {
    type: 'success',
    duration: 2500,
    icon: CircleCheck,
    color: 'success',
  },
  info: { type: 'info', duration: 4000, icon: Info, color: 'primaryText' },
  error: {
    type: 'danger',
    duration: 6000,
    icon: CircleAlert,
    color: 'destructive',
  },
} as const;

/** Shows `message` briefly at the top of the screen. An open sheet covers it. */
export function showNotice(
  message: string,
  kind: keyof typeof NOTICE_KINDS = 'success',
): void {
  const { type, duration } = NOTICE_KINDS[kind];
  showMessage({ message, type, duration });
  AccessibilityInfo.announceForAccessibility(message);
}

function Notice({ message }: MessageComponentProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { icon, color } =
    Object.values(NOTICE_KINDS).find(kind => kind.type === message.type) ??
    NOTICE_KINDS.info;
  return (
    <View
      className="min-h-13 flex-row items-center gap-2.5 rounded-card border border-border bg-card px-4 py-2.5"
      style={{ ...SHADOWS.raised, marginTop: top + 4 }}
    >
      <Icon icon={icon} color={color} />
      <Text variant="label" className="shrink">
        {message.message}
      </Text>
    </View>
  );
}

/** Leaves the header's back button and actions uncovered. */
const NOTICE_AREA = { left: 48, right: 48 };

export function NoticeHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position={{ top: 0, ...NOTICE_AREA }}
      animated={!isMotionReduced}
      MessageComponent={Notice}
    />
  );
}
