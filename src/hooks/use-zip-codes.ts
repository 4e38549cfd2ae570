import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "@/contexts/auth-context";
import { getZipCode, type ZipCodeArea } from "@/lib/api/generated";

export function useZipCodeLookup(): UseMutationResult<ZipCodeArea, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async (zipCode) => (await getZipCode({ client, path: { zipCode } })).data,
  });
}
