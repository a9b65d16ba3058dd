import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { isTransientError } from '@/api/client';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { CodeField } from '@/components/signIn/CodeField';
import { SignInLayout } from '@/components/signIn/SignInLayout';
import { useToast } from '@/contexts/ToastContext';
import { SIGN_IN_CODE_LENGTH } from '@/domain/formInputs';
import { useCountdown } from '@/hooks/useCountdown';
import { useCreateSession, useRequestSignInCode } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/types';
import { describeError } from '@/services/errorMessages';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { formatDuration } from '@/utils/format';

/** On a shorter screen the icon would push the code field under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 640;

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email, resendTime } = route.params;
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const showToast = useToast();
  const sessionRequest = useCreateSession();
  const codeRequest = useRequestSignInCode();
  const secondsUntilResend = useCountdown(resendTime);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isCodeComplete = code.length === SIGN_IN_CODE_LENGTH;

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(null);
  }

  function submitCode(): void {
    if (!isCodeComplete || sessionRequest.isPending) {
      return;
    }
    function onError(requestError: Error): void {
      setError(describeError(requestError));
      if (!isTransientError(requestError)) {
        setCode('');
      }
    }
    sessionRequest.mutate({ email, code }, { onError });
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess(response) {
        navigation.setParams(response);
        changeCode('');
        showToast('We sent you a new code', 'success');
      },
      onError: requestError => setError(describeError(requestError)),
    });
  }

  return (
    <SignInLayout>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} style={styles.backButton} />
      <View style={styles.header}>
        {height >= MIN_HEIGHT_FOR_ICON && (
          <View style={styles.iconCircle}>
            <Icon icon={MailCheck} size={28} strokeWidth={1.75} />
          </View>
        )}
        <Text role="heading" variant="largeTitle" font="bold" align="center">
          Check your email
        </Text>
        <Text color="textMuted" align="center">
          Enter the 6-digit code sent to{'\n'}
          <Text font="medium">{email}</Text>
        </Text>
      </View>
      <CodeField code={code} isInvalid={error !== null} onChange={changeCode} onSubmit={submitCode} />
      <ErrorText message={error} />
      <Button label="Sign in" disabled={!isCodeComplete} loading={sessionRequest.isPending} onPress={submitCode} />
      <View style={styles.links}>
        {secondsUntilResend > 0 ? (
          <Text variant="footnote" color="textMuted" style={styles.countdown}>
            Resend code in {formatDuration(secondsUntilResend)}
          </Text>
        ) : (
          <Touchable disabled={codeRequest.isPending} onPress={resendCode} style={styles.link}>
            <Text variant="footnote" font="semibold" color="accent">
              Resend code
            </Text>
          </Touchable>
        )}
        <Touchable onPress={navigation.goBack} style={styles.link}>
          <Text variant="footnote" font="semibold">
            Change email
          </Text>
        </Touchable>
      </View>
    </SignInLayout>
  );
}

const useStyles = createThemedStyles(colors => ({
  backButton: { marginLeft: -spacing.xl, marginTop: spacing.xs },
  header: { gap: spacing.sm, marginBottom: spacing.md },
  iconCircle: {
    alignSelf: 'center',
    padding: 18,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
}));
