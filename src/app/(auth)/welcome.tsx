import type { ReactElement } from "react";

import { BirthDateForm } from "@/components/auth/BirthDateForm";
import { WelcomeLayout } from "@/components/auth/WelcomeLayout";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useSignUp } from "@/contexts/sign-up-context";
import {
  formatBirthDate,
  isOfLegalAge,
  MIN_AGE_YEARS,
  type BirthDateFields,
} from "@/lib/auth/birth-date";

export default function WelcomeScreen(): ReactElement {
  const { isUnderAge, updateSignUp } = useSignUp();

  function checkAge(fields: BirthDateFields): void {
    if (isOfLegalAge(fields, new Date())) updateSignUp({ birthDate: formatBirthDate(fields) });
    else updateSignUp({ isUnderAge: true, sessionToken: null });
  }

  return (
    <WelcomeLayout>
      {isUnderAge ? (
        <EmptyState
          icon="calendar-lock-outline"
          tone="aging"
          title={`You must be ${MIN_AGE_YEARS} or older`}
          message="Bluetick is only for adults of legal drinking age. We haven't saved anything about you."
        >
          <Button
            variant="text"
            label="I mistyped my birthday"
            onPress={() => updateSignUp({ isUnderAge: false })}
          />
        </EmptyState>
      ) : (
        <BirthDateForm onSubmit={checkAge} />
      )}
    </WelcomeLayout>
  );
}
