/** `denied` can be requested again; `blocked` can only be changed in the device's Settings. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface PermissionAdapter<Status = PermissionStatus> {
  getPermission: () => Promise<Status>;
  /** Shows the system prompt if the platform still allows one. */
  requestPermission: () => Promise<Status>;
}
