import { revalidateLogic, useForm } from "@tanstack/react-form";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Circle } from "@/components/Circle";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Logo } from "@/components/Logo";
import { Notice } from "@/components/Notice";
import { StepHeading } from "@/components/StepHeading";
import { StepScreen } from "@/components/StepScreen";
import { TextField } from "@/components/TextField";
import { useSignUp } from "@/contexts/sign-up-context";
import { useRequestCode } from "@/hooks/use-sign-in";
import { isTransientError } from "@/lib/api/api-error";
import { zEmail } from "@/lib/api/generated/zod.gen";
import { getFieldError } from "@/lib/field-error";
import { brand } from "@/theme/tokens";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

function validateEmail({ value }: { value: string }): string | undefined {
  return zEmail.safeParse(value.trim()).success
    ? undefined
    : "Enter an e-mail address, like you@example.com.";
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { hasSessionExpired, updateSignUp } = useSignUp();
  const codeRequest = useRequestCode();
  const form = useForm({
    defaultValues: { email: initialEmail },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => {
      const email = value.email.trim().toLowerCase();
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    },
  });

  return (
    <StepScreen
      onBack={() => updateSignUp({ birthDate: null, hasSessionExpired: false })}
      illustration={
        <Circle size={64} backgroundColor={brand.navy}>
          <Logo size={46} />
        </Circle>
      }
    >
      <StepHeading
        title="Sign in"
        message="New or returning, we'll e-mail you a six-digit code. No password needed."
      />
      {hasSessionExpired && (
        <Notice
          tone="info"
          icon="information-outline"
          message="You were signed out. Sign in again to pick up where you left off."
        />
      )}
      <form.Field name="email" validators={{ onDynamic: validateEmail }}>
        {(field) => (
          <TextField
            label="E-mail"
            value={field.state.value}
            onChangeText={field.handleChange}
            onSubmitEditing={() => void form.handleSubmit()}
            error={getFieldError(field.state.meta)}
            hint="Other hunters never see it."
            readOnly={codeRequest.isPending}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            autoFocus
          />
        )}
      </form.Field>
      <ErrorNotice message={codeRequest.error?.message} />
      <Button
        label={isTransientError(codeRequest.error) ? "Retry" : "Send code"}
        isLoading={codeRequest.isPending}
        onPress={form.handleSubmit}
      />
    </StepScreen>
  );
}
