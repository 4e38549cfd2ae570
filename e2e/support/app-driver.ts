import type { Locator, Page } from "@playwright/test";

import { SESSION_TOKEN_KEY, SESSION_USER_KEY } from "@/lib/auth/storage-keys";
import type { Coordinates } from "@/lib/coordinates";

import type { FakeDeviceState } from "../../dev/adapters/fake-device";
import type { TestUser } from "./api-driver";
import { API_PORT, API_URL } from "./settings";

const ACCURACY_METERS = 10;
const SWIPE_STEP_COUNT = 10;

interface OpenOptions {
  /** Omit to start signed out. */
  user?: TestUser;
  path?: string;
  /** Defaults to the user's home. */
  position?: Coordinates;
  device?: Partial<FakeDeviceState>;
}

interface SwipeOptions {
  distancePixels?: number;
  /** Leaves the finger on the screen. */
  isHeld?: boolean;
}

function getHome(user: TestUser | undefined): Coordinates | undefined {
  if (!user || user.homeLat === null || user.homeLng === null) return undefined;
  return { lat: user.homeLat, lng: user.homeLng };
}

/** Operates the app and its fake device in one browser page. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Starts the app as a fresh install. `page.reload()` and `page.goto()` restart it. */
  async open({
    user,
    path = "/",
    position = getHome(user),
    device,
  }: OpenOptions = {}): Promise<void> {
    const deviceState: Partial<FakeDeviceState> = {
      isDeveloperUiVisible: false,
      secureItems: { [SESSION_TOKEN_KEY]: user?.sessionToken },
      ...(position && {
        position: { lat: position.lat, lng: position.lng, accuracyMeters: ACCURACY_METERS },
      }),
      ...device,
    };
    const storageItems = {
      "api-port": API_PORT,
      "fake-device": JSON.stringify(deviceState),
      ...(user && {
        [SESSION_USER_KEY]: JSON.stringify({ ...user, sessionToken: undefined, client: undefined }),
      }),
    };

    // Storage belongs to an origin, so it is written from an empty page of the app's origin.
    await this.page.route("/blank", (route) =>
      route.fulfill({ contentType: "text/html", body: "" }),
    );
    await this.page.goto("/blank");
    await this.page.evaluate((items) => {
      localStorage.clear();
      Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
    }, storageItems);
    await this.page.goto(path);

    // With an earlier history entry, Chromium takes a swipe to the right for "back".
    const session = await this.page.context().newCDPSession(this.page);
    await session.send("Page.resetNavigationHistory");
  }

  async updateDevice(changes: Partial<FakeDeviceState>): Promise<void> {
    await this.page.evaluate((state) => window.fakeDevice.update(state), changes);
  }

  getDeviceState(): Promise<FakeDeviceState> {
    return this.page.evaluate(() => window.fakeDevice.getState());
  }

  moveTo({ lat, lng }: Coordinates): Promise<void> {
    return this.updateDevice({ position: { lat, lng, accuracyMeters: ACCURACY_METERS } });
  }

  /** Leaves matching API requests unanswered, until `page.unrouteAll()`. */
  async stallRequests(pathGlob: string): Promise<void> {
    await this.page.route(API_URL + pathGlob, () => undefined);
  }

  /** Fails matching API requests without a response, until `page.unrouteAll()`. */
  async failRequests(pathGlob: string): Promise<void> {
    await this.page.route(API_URL + pathGlob, (route) => route.abort());
  }

  async swipe(
    target: Locator,
    direction: "left" | "right",
    { distancePixels = 180, isHeld = false }: SwipeOptions = {},
  ): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const box = await target.boundingBox();
    if (!box) throw new Error(`Cannot swipe ${target.toString()}: it is not visible`);
    const startX = box.x + box.width * (direction === "right" ? 0.25 : 0.75);
    const stepX = (direction === "right" ? distancePixels : -distancePixels) / SWIPE_STEP_COUNT;
    const y = box.y + box.height / 2;

    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [{ x: startX + step * stepX, y }],
      });
    }
    if (!isHeld)
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }
}
