import { createContext, use, useState, type ReactElement, type ReactNode } from "react";

import { useAuth } from "./auth-context";

/** Kept in memory only: nothing is stored about a visitor who has no account. */
interface SignUpState {
  /** Set once the age gate is passed. */
  birthDate: string | null;
  isUnderAge: boolean;
  /** The session of a verified e-mail that has no account yet. */
  sessionToken: string | null;
  hasSessionExpired: boolean;
}

interface SignUp extends SignUpState {
  updateSignUp: (changes: Partial<SignUpState>) => void;
}

const SignUpContext = createContext<SignUp | null>(null);

export function SignUpProvider({ children }: { children: ReactNode }): ReactElement {
  const auth = useAuth();
  const [state, setState] = useState<SignUpState>({
    birthDate: null,
    isUnderAge: false,
    sessionToken: null,
    hasSessionExpired: auth.state.status === "revoked",
  });

  function updateSignUp(changes: Partial<SignUpState>): void {
    setState((previousState) => ({ ...previousState, ...changes }));
  }

  return <SignUpContext value={{ ...state, updateSignUp }}>{children}</SignUpContext>;
}

export function useSignUp(): SignUp {
  const signUp = use(SignUpContext);
  if (!signUp) throw new Error("useSignUp must be called inside SignUpProvider");
  return signUp;
}
