import { useState, type ReactElement } from "react";

import { CardList } from "@/components/CardList";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { useUploadQueue } from "@/contexts/upload-queue-context";
import { useDeleteAccount, useSignOut } from "@/hooks/use-account";
import { useMe } from "@/hooks/use-me";
import { formatCount } from "@/lib/format";

function getSignOutMessage(unsentPhotoCount: number): string {
  return unsentPhotoCount === 0
    ? "Your hunt list and points will be here when you sign in again."
    : `Signing out deletes ${formatCount(unsentPhotoCount, "unsent photo")} from your upload queue.`;
}

export function AccountActions(): ReactElement {
  const { email } = useMe();
  const unsentPhotoCount = useUploadQueue().items.length;
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [dialog, setDialog] = useState<"signOut" | "delete" | null>(null);

  function closeDialog(): void {
    setDialog(null);
    deletion.reset();
  }

  return (
    <>
      <CardList>
        <ListRow
          title="Sign out"
          subtitle={email}
          leading={<IconCircle icon="logout" tone="stale" />}
          onPress={() => setDialog("signOut")}
        />
        <ListRow
          title="Delete account"
          titleColor="error"
          leading={<IconCircle icon="delete-outline" tone="error" />}
          onPress={() => setDialog("delete")}
        />
      </CardList>
      <ConfirmDialog
        isVisible={dialog === "signOut"}
        title="Sign out?"
        message={getSignOutMessage(unsentPhotoCount)}
        confirmLabel={unsentPhotoCount > 0 ? "Sign out anyway" : "Yes, sign out"}
        isDestructive={unsentPhotoCount > 0}
        isPending={signOut.isPending}
        onConfirm={signOut.mutate}
        onDismiss={closeDialog}
      />
      <ConfirmDialog
        isVisible={dialog === "delete"}
        title="Delete your account?"
        message={
          "Your hunt list, alerts, photos and points are deleted for good. Your sightings stay, from a “former hunter”. This can't be undone."
        }
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error?.message}
        onConfirm={deletion.mutate}
        onDismiss={closeDialog}
      />
    </>
  );
}
