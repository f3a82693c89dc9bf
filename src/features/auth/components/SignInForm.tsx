import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignInFailureBanner } from './SignInFailureBanner';
import { Button } from '../../../shared/ui/Button';
import { TextField } from '../../../shared/ui/form/TextField';
import { useSaveForm } from '../../../shared/ui/form/useSaveForm';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { EMAIL_SCHEMA, INVALID_EMAIL_MESSAGE } from '../domain/emailSchema';
import { getFailureCode } from '../domain/failures';
import { useCanUsePasskeys } from '../hooks/useCanUsePasskeys';
import { useRequestCode } from '../hooks/useCodeSignIn';
import { usePasskeySignIn } from '../hooks/usePasskeySignIn';

interface SignInFormProps {
  initialEmail: string;
}

export function SignInForm({ initialEmail }: SignInFormProps): ReactElement {
  const navigation = useRootNavigation();
  const canUsePasskeys = useCanUsePasskeys();
  const codeRequest = useRequestCode();
  const passkeySignIn = usePasskeySignIn();
  const openCodeScreen = (email: string) =>
    navigation.navigate('EnterCode', { email });

  const form = useSaveForm({
    schema: EMAIL_SCHEMA,
    defaultValues: { email: initialEmail },
    async onSave({ email }) {
      passkeySignIn.reset();
      await codeRequest.mutateAsync(email, { onError: showEmailError });
      openCodeScreen(email);
    },
  });

  function showEmailError(error: Error): void {
    if (getFailureCode(error) === 'invalid_field') {
      form.setError('email', { message: INVALID_EMAIL_MESSAGE });
    }
  }

  function signInWithPasskey() {
    codeRequest.reset();
    passkeySignIn.mutate();
  }

  return (
    <View className="gap-3">
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SignInFailureBanner error={codeRequest.error} onRetry={form.submit} />
      <SignInFailureBanner
        error={passkeySignIn.error}
        onRetry={signInWithPasskey}
      />
      <Button
        label="E-mail me a code"
        isLoading={form.isSaving}
        isDisabled={passkeySignIn.isPending}
        onPress={form.submit}
      />
      {codeRequest.isError &&
      getFailureCode(codeRequest.error) === 'rate_limited' ? (
        <Button
          label="I already have a code"
          variant="secondary"
          onPress={() => openCodeScreen(codeRequest.variables)}
        />
      ) : null}
      {canUsePasskeys ? (
        <Button
          label="Use a passkey"
          variant="secondary"
          icon={KeyRound}
          isLoading={passkeySignIn.isPending}
          isDisabled={form.isSaving}
          onPress={signInWithPasskey}
        />
      ) : null}
    </View>
  );
}
