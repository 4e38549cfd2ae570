import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { IconCircle } from "@/components/IconCircle";
import { Notice } from "@/components/Notice";
import { StepHeading } from "@/components/StepHeading";
import { StepScreen } from "@/components/StepScreen";
import { Text } from "@/components/Text";
import { useCountdown } from "@/hooks/use-countdown";
import { useRequestCode, useVerifyCode } from "@/hooks/use-sign-in";
import { hasErrorCode, isTransientError } from "@/lib/api/api-error";
import { NO_BREAK_SPACE } from "@/lib/line-breaks";

import { CODE_LENGTH, CodeField } from "./CodeField";

const RESEND_DELAY_MS = 30_000;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const [code, setCode] = useState("");
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const canRetry = isTransientError(verification.error);
  const codeError = canRetry ? undefined : verification.error?.message;
  const needsNewCode = hasErrorCode(verification.error, "code_expired", "too_many_attempts");

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    codeRequest.reset();
    if (nextCode.length === CODE_LENGTH) verification.mutate(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode("");
        setSentAtMs(Date.now());
        verification.reset();
      },
    });
  }

  return (
    <StepScreen onBack={onBack} illustration={<IconCircle icon="email-fast-outline" size={64} />}>
      <StepHeading
        title="Enter your code"
        message={
          <>
            We sent it to <Text variant="titleMedium">{email}</Text>.
          </>
        }
      />
      <CodeField value={code} onChange={changeCode} error={codeError} />
      <ErrorNotice message={canRetry ? verification.error?.message : codeRequest.error?.message} />
      {codeRequest.isSuccess && (
        <Notice tone="fresh" icon="check-circle" message="A new code is on its way." />
      )}
      {needsNewCode ? (
        <Button label="Send a new code" isLoading={codeRequest.isPending} onPress={resendCode} />
      ) : (
        <>
          <Button
            label={canRetry ? "Retry" : "Sign in"}
            isDisabled={code.length < CODE_LENGTH || codeError !== undefined}
            isLoading={verification.isPending}
            onPress={() => verification.mutate(code)}
          />
          <Button
            variant="text"
            label={
              remainingSeconds > 0
                ? `Send a new code in ${remainingSeconds}${NO_BREAK_SPACE}s`
                : "Send a new code"
            }
            isDisabled={remainingSeconds > 0}
            isLoading={codeRequest.isPending}
            onPress={resendCode}
          />
        </>
      )}
    </StepScreen>
  );
}
