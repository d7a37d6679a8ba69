import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices';

/** How the user can prove who they are: by password, or by these of `services.platformSignIn`. */
export function useSignInMethods() {
  const { backend, platformSignIn } = useServices();
  const { data: providerIds = ['password'] } = useQuery({
    queryKey: ['providerIds'],
    queryFn: () => backend.account.listProviderIds(),
  });
  return {
    hasPassword: providerIds.includes('password'),
    providers: platformSignIn.filter((provider) => providerIds.includes(provider.providerId)),
  };
}
