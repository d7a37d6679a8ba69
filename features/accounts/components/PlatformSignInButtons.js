import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useServices } from '../../../hooks/useServices';

export default function PlatformSignInButtons() {
  const { platformSignIn, backend } = useServices();
  const describeError = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState(null);
  const signIn = useMutation({
    mutationFn: async (provider) => {
      setErrorMessage(null);
      const credential = await provider.requestCredential();
      if (credential) await backend.auth.signInWithPlatform(credential);
    },
    onError: (error) => setErrorMessage(describeError(error)),
  });

  if (platformSignIn.length === 0) return null;
  return (
    <>
      <Text variant="caption" align="center">
        or
      </Text>
      {errorMessage && <Notice kind="error" message={errorMessage} />}
      {platformSignIn.map((provider) => (
        <Button
          key={provider.providerId}
          label={provider.label}
          icon={provider.icon}
          variant="secondary"
          isBusy={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending && signIn.variables !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}
