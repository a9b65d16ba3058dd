import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { emailSchema } from '@/domain/formInputs';
import { useRequestSignInCode } from '@/hooks/useSignIn';
import { describeError } from '@/services/errorMessages';

interface EmailFormProps {
  disabled: boolean;
  onCodeSent: (email: string, resendTime: number) => void;
}

export function EmailForm({ disabled, onCodeSent }: EmailFormProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const codeRequest = useRequestSignInCode();

  function submitEmail(): void {
    const email = emailSchema.safeParse(text);
    setError(email.success ? null : email.error.issues[0].message);
    if (email.success && !codeRequest.isPending) {
      codeRequest.mutate(email.data, {
        onSuccess: ({ resendTime }) => onCodeSent(email.data, resendTime),
        onError: requestError => setError(describeError(requestError)),
      });
    }
  }

  return (
    <>
      <TextField
        label="Email"
        icon={Mail}
        placeholder="you@company.com"
        value={text}
        error={error}
        onChangeText={newText => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Sign in" disabled={disabled} loading={codeRequest.isPending} onPress={submitEmail} />
      <Text variant="footnote" color="textMuted" align="center">
        We'll email you a 6-digit code. No password needed.
      </Text>
    </>
  );
}
