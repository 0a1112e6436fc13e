import { useApiQuery } from '../../api/use-api-query';

/** True until the settings load, since the server refuses a payment that it cannot take. */
export function useArePaymentsAvailable(): boolean {
  return useApiQuery('getSettings', {}).data?.arePaymentsAvailable ?? true;
}
