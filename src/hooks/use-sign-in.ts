import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAuth } from "@/contexts/auth-context";
import { useSignUp } from "@/contexts/sign-up-context";
import { hasErrorCode } from "@/lib/api/api-error";
import { createMe, requestSignInCode, verifySignInCode } from "@/lib/api/generated";

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { createSignInClient } = useAuth();
  return useMutation({
    mutationFn: (email) => requestSignInCode({ client: createSignInClient(null), body: { email } }),
  });
}

/** Signs in an existing user, or moves a new one on to the handle screen. */
export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  const { createSignInClient, signIn } = useAuth();
  const { updateSignUp } = useSignUp();
  return useMutation({
    mutationFn: async (code) => {
      const client = createSignInClient(null);
      const { sessionToken, user } = (await verifySignInCode({ client, body: { email, code } }))
        .data;
      if (user) await signIn({ sessionToken, user });
      else updateSignUp({ sessionToken, hasSessionExpired: false });
    },
  });
}

export function useCreateAccount(): UseMutationResult<void, Error, string> {
  const { createSignInClient, signIn } = useAuth();
  const { birthDate, sessionToken, updateSignUp } = useSignUp();
  return useMutation({
    mutationFn: async (handle) => {
      if (birthDate === null || sessionToken === null) {
        throw new Error("useCreateAccount requires birthDate and sessionToken");
      }
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const client = createSignInClient(sessionToken);
      const { data: user } = await createMe({ client, body: { handle, birthDate, timeZone } });
      await signIn({ sessionToken, user });
    },
    onError: (error) => {
      if (hasErrorCode(error, "under_age")) {
        updateSignUp({ birthDate: null, sessionToken: null, isUnderAge: true });
      } else if (hasErrorCode(error, "unauthorized")) {
        updateSignUp({ sessionToken: null, hasSessionExpired: true });
      }
    },
  });
}
