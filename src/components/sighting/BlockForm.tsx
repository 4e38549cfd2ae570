import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Text } from "@/components/Text";
import { useAdapters } from "@/contexts/adapters-context";
import { useBlockUser } from "@/hooks/use-blocks";
import type { Hunter } from "@/lib/api/generated";

interface BlockFormProps {
  hunter: Hunter;
  onBlocked: () => void;
  onCancel: () => void;
}

export function BlockForm({ hunter, onBlocked, onCancel }: BlockFormProps): ReactNode {
  const { toast } = useAdapters();
  const { mutate: blockUser, isPending, error } = useBlockUser();

  function handleSuccess(): void {
    toast.show(`Blocked @${hunter.handle}`);
    onBlocked();
  }

  return (
    <>
      <Text color="onSurfaceVariant">
        {
          "You won't see their photos or their handle, and they won't be told. You can unblock them in your profile."
        }
      </Text>
      <ErrorNotice message={error?.message} />
      <Button
        label="Block"
        variant="danger"
        isLoading={isPending}
        onPress={() => blockUser(hunter.id, { onSuccess: handleSuccess })}
      />
      <Button label="Cancel" variant="text" isDisabled={isPending} onPress={onCancel} />
    </>
  );
}
