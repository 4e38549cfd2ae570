const MESSAGES = {
  denied: "Allow location so we can tell you're at the store.",
  approximate: "Turn on precise location so we can tell you're at the store.",
  noFix: "We can't tell where you are. Check that location is on and try again.",
};

/** The device gave no position that the server could check. `message` is shown on screen. */
export class PositionError extends Error {
  override readonly name = "PositionError";
  readonly isPermissionMissing: boolean;

  constructor(reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.isPermissionMissing = reason !== "noFix";
  }
}
