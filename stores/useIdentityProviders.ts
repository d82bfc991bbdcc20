import { useQuery } from '@tanstack/react-query';
import type { IdentityProviderSummary } from '../model/auth';
import { useServices } from '../services/ServicesContext';

/** Returns no providers while they load or when the server is unreachable. */
export function useIdentityProviders(): IdentityProviderSummary[] {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => api.auth.listProviders(),
  });
  return data ?? [];
}
