import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../shared/ui/Button';
import { IconTile } from '../../../shared/ui/IconTile';
import { showNotice } from '../../../shared/ui/notices';
import type { RootScreenProps } from '../../../shared/ui/routes';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { Text } from '../../../shared/ui/Text';
import { CodeInput } from '../components/CodeInput';
import { ResendButton } from '../components/ResendButton';
import { SignInFailureBanner } from '../components/SignInFailureBanner';
import { getFailureCode } from '../domain/failures';
import { CODE_LENGTH } from '../domain/signInCode';
import { useRequestCode, useVerifyCode } from '../hooks/useCodeSignIn';
import { useScrollToEndOnKeyboard } from '../hooks/useScrollToEndOnKeyboard';

export function EnterCodeScreen({
  route,
}: RootScreenProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const scrollRef = useScrollToEndOnKeyboard();
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  function verifyCode(candidate: string) {
    if (candidate.length < CODE_LENGTH) {
      setCodeError(`Enter all ${CODE_LENGTH} digits`);
      return;
    }
    codeRequest.reset();
    verification.mutate(candidate, {
      onError(error) {
        if (getFailureCode(error) === 'invalid_code') {
          setCode('');
          setCodeError(
            'That code is wrong or has expired. Try again, or send a new one.',
          );
        }
      },
    });
  }

  function changeCode(nextCode: string) {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setCodeError(undefined);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function resendCode() {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        setCode('');
        setCodeError(undefined);
        setResendCount(count => count + 1);
        showNotice('New code sent');
      },
    });
  }

  return (
    <Screen title="Sign in" shouldShowSyncStatus={false}>
      <ScreenScroll ref={scrollRef}>
        <View className="gap-4 px-2 pt-2">
          <IconTile icon={MailCheck} size="large" />
          <View className="gap-2">
            <Text role="heading" variant="title">
              Check your e-mail
            </Text>
            <Text color="mutedForeground">
              We sent a code to <Text weight="semibold">{email}</Text>. It
              expires in 10 minutes.
            </Text>
          </View>
          <CodeInput code={code} error={codeError} onChange={changeCode} />
          <SignInFailureBanner
            error={verification.error}
            onRetry={() => verifyCode(code)}
          />
          <SignInFailureBanner error={codeRequest.error} onRetry={resendCode} />
          <View className="gap-2">
            <Button
              label="Sign in"
              isLoading={verification.isPending}
              onPress={() => verifyCode(code)}
            />
            <ResendButton
              key={resendCount}
              isLoading={codeRequest.isPending}
              onPress={resendCode}
            />
            <Text
              variant="footnote"
              color="mutedForeground"
              className="text-center"
            >
              No e-mail? Look in your spam folder.
            </Text>
          </View>
        </View>
      </ScreenScroll>
    </Screen>
  );
}
