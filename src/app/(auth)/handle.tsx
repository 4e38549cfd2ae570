import { revalidateLogic, useForm } from "@tanstack/react-form";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { CommunityRules } from "@/components/profile/CommunityRules";
import { SectionHeader } from "@/components/SectionHeader";
import { StepHeading } from "@/components/StepHeading";
import { StepScreen } from "@/components/StepScreen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useSignUp } from "@/contexts/sign-up-context";
import { useCreateAccount } from "@/hooks/use-sign-in";
import { hasErrorCode } from "@/lib/api/api-error";
import { zHandle } from "@/lib/api/generated/zod.gen";
import { getFieldError } from "@/lib/field-error";

const HANDLE_RULE = "Use 3 to 20 letters, digits or underscores.";

function validateHandle({ value }: { value: string }): string | undefined {
  return zHandle.safeParse(value.trim()).success ? undefined : HANDLE_RULE;
}

export default function HandleScreen(): ReactElement {
  const { updateSignUp } = useSignUp();
  const creation = useCreateAccount();
  const isHandleTaken = hasErrorCode(creation.error, "handle_taken");
  const form = useForm({
    defaultValues: { handle: "" },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => creation.mutate(value.handle.trim()),
  });

  return (
    <StepScreen
      onBack={() => updateSignUp({ sessionToken: null })}
      footer={
        <>
          {!isHandleTaken && <ErrorNotice message={creation.error?.message} />}
          <Text variant="bodySmall" align="center">
            By continuing, you accept the community rules.
          </Text>
          <Button label="Continue" isLoading={creation.isPending} onPress={form.handleSubmit} />
        </>
      }
    >
      <StepHeading title="Pick a handle" message="It goes on your reports and the leaderboard." />
      <form.Field
        name="handle"
        validators={{ onDynamic: validateHandle }}
        listeners={{ onChange: creation.reset }}
      >
        {(field) => (
          <TextField
            label="Handle"
            hint={HANDLE_RULE}
            error={isHandleTaken ? creation.error?.message : getFieldError(field.state.meta)}
            value={field.state.value}
            onChangeText={field.handleChange}
            readOnly={creation.isPending}
            autoCapitalize="none"
            autoComplete="nickname"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </form.Field>
      <SectionHeader title="Community rules" />
      <CommunityRules />
    </StepScreen>
  );
}
