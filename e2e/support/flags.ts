import { createFlag, type FlagReason } from "@/lib/api/generated";
import type { ApiDriver } from "./api-driver";

/** Flags a sighting once for each of `reasons`, each time as a new user. */
export async function flagSighting(
  api: ApiDriver,
  id: string,
  reasons: FlagReason[],
): Promise<void> {
  for (const reason of reasons) {
    const { client } = await api.createUser();
    await createFlag({ client, path: { id }, body: { reason } });
  }
}
