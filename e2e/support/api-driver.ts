import { randomInt, randomUUID } from "node:crypto";

import { create as createAxios } from "axios";

import {
  createBottle,
  createReport,
  uploadPhoto,
  type Bottle,
  type NewBottle,
  type ReportItem,
  type Store,
  type User,
} from "@/lib/api/generated";
import { createClient, type Client } from "@/lib/api/generated/client";
import type { Session } from "@/lib/auth/session-store";
import type { Coordinates } from "@/lib/coordinates";

import { createUniqueHandle } from "./handles";
import { API_URL } from "./settings";

export interface TestUser extends User {
  sessionToken: string;
  /** Pass it to a generated SDK function to call the API as this user. */
  client: Client;
}

type TestStore = Pick<Store, "id" | "name" | "lat" | "lng" | "addressLine">;

interface UserOptions extends Partial<Pick<User, "email" | "handle" | "role" | "radiusMi">> {
  /** Null leaves the location set-up unfinished. */
  home?: Coordinates | null;
}

interface ReportOptions {
  user?: TestUser;
  store?: TestStore;
  takenAt?: Date;
}

interface Push {
  title: string;
  body: string;
  sightingId: string;
}

type RecognizerScenario = "real" | "fixed" | "eighteen" | "unknown_label" | "empty" | "failure";

const SYLLABLE_COUNT = 4;
/** Chosen so that no word in a screenshot is offensive. */
const CONSONANTS = "bdlmrsvwz";

const devApi = createAxios({ baseURL: `${API_URL}/dev` });

/** A pronounceable word such as "Bolaveru", which no search confuses with another test's. */
export function createUniqueWord(): string {
  const pickLetter = (letters: string): string => letters.charAt(randomInt(letters.length));
  const word = Array.from(
    { length: SYLLABLE_COUNT },
    () => pickLetter(CONSONANTS) + pickLetter("aeiou"),
  ).join("");
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** A rendered photo for the fake camera's `nextPhotoUri`. */
export function getPhotoUrl(mode: "shelf" | "single", query: Record<string, string> = {}): string {
  return `${API_URL}/dev/photos/${mode}.jpg?${new URLSearchParams(query)}`;
}

/** Creates test data through the development server. Positions default to `origin`. */
export class ApiDriver {
  constructor(private readonly origin: Coordinates) {}

  /** Signs in, and first creates the account if `email` is new. */
  async createUser({ home = this.origin, ...options }: UserOptions = {}): Promise<TestUser> {
    const handle = createUniqueHandle();
    return this.createSession({
      email: `${handle}@example.com`,
      handle,
      homeLat: home?.lat,
      homeLng: home?.lng,
      ...options,
    });
  }

  /** Signs in the first user of the demo data who has `role`. */
  async getDemoUser(role: User["role"] = "hunter"): Promise<TestUser> {
    const { data } = await devApi.get<{ users: Pick<User, "email" | "role">[] }>("/demo");
    return this.createSession({ email: data.users.find((user) => user.role === role)?.email });
  }

  async createStore(options: Partial<Omit<TestStore, "id">> = {}): Promise<TestStore> {
    const body = {
      name: "Oak Street Spirits",
      addressLine: "410 Oak St",
      ...this.origin,
      ...options,
    };
    return (await devApi.post<TestStore>("/stores", body)).data;
  }

  async createBottle(options: Partial<NewBottle> = {}): Promise<Bottle> {
    const { client } = await this.createUser();
    const brand = createUniqueWord();
    const body: NewBottle = {
      name: `${brand} Small Batch`,
      brand,
      category: "bourbon",
      proof: 90,
      sizeMl: 750,
      ...options,
    };
    return (await createBottle({ client, body })).data;
  }

  /** Reports `items` from one shelf photo, and returns their sighting ids. */
  async createReport(items: ReportItem[], options: ReportOptions = {}): Promise<string[]> {
    const { client } = options.user ?? (await this.createUser());
    const { id: storeId, lat, lng } = options.store ?? (await this.createStore());
    const takenAt = (options.takenAt ?? new Date()).toISOString();
    const file = await (await fetch(getPhotoUrl("shelf"))).blob();
    const photoId = randomUUID();

    await uploadPhoto({ client, body: { id: photoId, file, mode: "shelf", lat, lng, takenAt } });
    const { data } = await createReport({ client, body: { photoId, storeId, items } });
    return data.items.map((item) => item.sightingId);
  }

  /** Reports one bottle, and returns its sighting id. */
  async createSighting(item: ReportItem, options?: ReportOptions): Promise<string> {
    const [sightingId] = await this.createReport([item], options);
    if (!sightingId) throw new Error(`The report of bottleId ${item.bottleId} returned no item`);
    return sightingId;
  }

  async getSignInCode(email: string): Promise<string> {
    return (await devApi.get<{ code: string }>("/inbox", { params: { email } })).data.code;
  }

  async getPushes(userId: string): Promise<Push[]> {
    return (await devApi.get<{ items: Push[] }>("/pushes", { params: { userId } })).data.items;
  }

  async setRecognizer(scenario: RecognizerScenario): Promise<void> {
    await devApi.put("/recognizer", { scenario });
  }

  private async createSession(body: object): Promise<TestUser> {
    const { sessionToken, user } = (await devApi.post<Session>("/sessions", body)).data;
    const client = createClient({ baseURL: API_URL, auth: sessionToken, throwOnError: true });
    return { ...user, sessionToken, client };
  }
}
