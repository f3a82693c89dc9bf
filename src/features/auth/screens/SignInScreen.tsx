import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useSession } from '../../../shared/hooks/useSession';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { Illustration } from '../../../shared/ui/illustrations/Illustration';
import { joinClasses } from '../../../shared/ui/joinClasses';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { Text } from '../../../shared/ui/Text';
import { PrivacySheet } from '../components/PrivacySheet';
import { SignInForm } from '../components/SignInForm';
import { useScrollToEndOnKeyboard } from '../hooks/useScrollToEndOnKeyboard';

const COMPACT_WINDOW_HEIGHT = 720;

export function SignInScreen(): ReactElement {
  const session = useSession();
  const expiredEmail =
    session.status === 'signedOut' ? session.expiredEmail : null;
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const scrollRef = useScrollToEndOnKeyboard();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  return (
    <Screen>
      <ScreenScroll ref={scrollRef}>
        <View
          className={joinClasses('gap-5 px-2', isCompact ? 'pt-4' : 'pt-10')}
        >
          <Illustration name="homes" width={isCompact ? 110 : 220} />
          <View className="gap-2">
            <Text variant="overline" color="primaryText">
              RenoKira
            </Text>
            <Text role="heading" variant={isCompact ? 'figure' : 'title'}>
              Know what your reno costs before you sign
            </Text>
            <Text color="mutedForeground">
              An itemised Singapore estimate and a week-by-week plan, in three
              steps.
            </Text>
          </View>
          {expiredEmail ? (
            <Banner
              title="Please sign in again"
              message="Your session has ended. Changes that haven't synced are safe on this phone."
            />
          ) : null}
          <SignInForm initialEmail={expiredEmail ?? ''} />
          <View className="items-center">
            <Text
              variant="footnote"
              color="mutedForeground"
              className="text-center"
            >
              New here? The same code creates your account.
            </Text>
            <Button
              label="Privacy notice"
              variant="plain"
              size="small"
              onPress={() => setIsPrivacyOpen(true)}
            />
          </View>
        </View>
      </ScreenScroll>
      <PrivacySheet
        isOpen={isPrivacyOpen}
        onClose={() => setIsPrivacyOpen(false)}
      />
    </Screen>
  );
}
