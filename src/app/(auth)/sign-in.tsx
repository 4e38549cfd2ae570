import { useState, type ReactElement } from "react";

import { CodeStep } from "@/components/auth/CodeStep";
import { EmailStep } from "@/components/auth/EmailStep";

export default function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ email: "", isCodeSent: false });

  if (isCodeSent) {
    return <CodeStep email={email} onBack={() => setState({ email, isCodeSent: false })} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentEmail) => setState({ email: sentEmail, isCodeSent: true })}
    />
  );
}
