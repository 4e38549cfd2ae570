import type { Context } from "../../src/context";
import type { Viewer } from "../../src/services/viewer";
import { signInTestUser, type TestLogin } from "../test-logins";
import { DEMO_CENTER, MODERATOR_HANDLE, type DemoHandle } from "./demo-data";

export function getDemoLogin(handle: DemoHandle): TestLogin {
  return {
    email: `${handle}@example.com`,
    handle,
    role: handle === MODERATOR_HANDLE ? "moderator" : "hunter",
  };
}

export async function getDemoViewer(context: Context, handle: DemoHandle): Promise<Viewer> {
  const home = { homeLat: DEMO_CENTER.lat, homeLng: DEMO_CENTER.lng };
  const { user } = await signInTestUser(context, { ...getDemoLogin(handle), ...home });
  return { user, origin: DEMO_CENTER };
}
