import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { createSession, requestSignInCode } from '@/api/auth';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useAuthState } from '@/contexts/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { createThemedStyles, spacing } from '@/theme';

const TEST_LOGINS = { 'Sample models': 'demo@cutaway.test', 'Empty library': 'empty@cutaway.test' };

/** Signs in through the real flow, with the code read from the development server instead of an inbox. */
export function TestLogins() {
  const styles = useStyles();
  const { session, anonymousClient, signIn } = useAuthState();

  const login = useMutation({
    async mutationFn(email: string) {
      await requestSignInCode(anonymousClient, email);
      const { data } = await anonymousClient.get<{ code: string }>('/dev/sign-in-code', { params: { email } });
      await signIn(await createSession(anonymousClient, { email, code: data.code }));
    },
    onError: useErrorToast(),
  });

  if (session) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <Text variant="footnote" color="textMuted">
        Test logins
      </Text>
      {Object.entries(TEST_LOGINS).map(([label, email]) => (
        <Button
          key={email}
          label={label}
          variant="plain"
          disabled={login.isPending}
          onPress={() => login.mutate(email)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { paddingHorizontal: spacing.sm },
}));
