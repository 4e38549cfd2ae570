import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from "expo";

import type { PermissionStatus } from "../permission";

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return "granted";
  if (status === ExpoPermissionStatus.UNDETERMINED) return "undetermined";
  return canAskAgain ? "denied" : "blocked";
}
