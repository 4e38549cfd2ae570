import { useState, type ReactElement } from "react";

import { ErrorNotice } from "@/components/ErrorNotice";
import { TextField } from "@/components/TextField";
import { useZipCodeLookup } from "@/hooks/use-zip-codes";
import { isTransientError } from "@/lib/api/api-error";
import type { ZipCodeArea } from "@/lib/api/generated";
import { zZipCode } from "@/lib/api/generated/zod.gen";

interface ZipCodeFieldProps {
  /** Receives null while the text is not a known ZIP code. */
  onChange: (area: ZipCodeArea | null) => void;
}

function isZipCode(text: string): boolean {
  return zZipCode.safeParse(text).success;
}

export function ZipCodeField({ onChange }: ZipCodeFieldProps): ReactElement {
  const [zipCode, setZipCode] = useState("");
  const [isEditing, setIsEditing] = useState(false);
  const lookup = useZipCodeLookup();
  const canRetry = isTransientError(lookup.error);
  const formatError =
    isEditing || zipCode === "" || isZipCode(zipCode) ? undefined : "Enter a five-digit ZIP code.";

  function changeZipCode(nextZipCode: string): void {
    setZipCode(nextZipCode);
    setIsEditing(true);
    onChange(null);
    if (isZipCode(nextZipCode)) lookup.mutate(nextZipCode, { onSuccess: onChange });
    else lookup.reset();
  }

  return (
    <>
      <TextField
        label="Home ZIP code"
        value={zipCode}
        onChangeText={(text) => changeZipCode(text.trim())}
        onBlur={() => setIsEditing(false)}
        error={formatError ?? (canRetry ? undefined : lookup.error?.message)}
        hint={lookup.isPending ? "Looking it up…" : undefined}
        keyboardType="number-pad"
        autoComplete="postal-code"
        returnKeyType="done"
      />
      {canRetry && (
        <ErrorNotice
          message={lookup.error?.message}
          action={{ label: "Retry", onPress: () => changeZipCode(zipCode) }}
        />
      )}
    </>
  );
}
