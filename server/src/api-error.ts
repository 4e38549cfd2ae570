/** Every error that the API returns: its HTTP status and the text that the screen shows. */
export const API_ERRORS = {
  invalid_input: [400, "Something in that request isn't right."],
  unauthorized: [401, "Please sign in again."],
  forbidden: [403, "Only moderators can do that."],
  not_found: [404, "We couldn't find that."],
  payload_too_large: [413, "That's too large to send."],
  rate_limited: [429, "That's too many for now. Try again later."],
  internal_error: [500, "Something went wrong on our end. Try again."],
  service_unavailable: [503, "Bluetick is unavailable right now. Try again shortly."],

  mail_unavailable: [503, "We couldn't send the code. Try again shortly."],
  email_rejected: [400, "We can't send mail to that address. Check it and try again."],
  code_incorrect: [400, "That code isn't right. Check it and try again."],
  code_expired: [400, "That code has expired. Ask for a new one."],
  too_many_attempts: [429, "Too many tries. Ask for a new code."],
  under_age: [403, "You must be 21 or older to use Bluetick."],
  handle_taken: [409, "That handle is taken. Try another."],
  account_suspended: [403, "Your account is suspended for breaking the community rules."],
  own_account: [400, "You can't do that to your own account."],
  zip_code_not_found: [404, "We don't know that ZIP code."],

  bottle_not_found: [404, "We couldn't find that bottle."],
  bottle_exists: [409, "That bottle is already in the catalog."],
  barcode_taken: [409, "That barcode belongs to another bottle."],
  barcode_unreadable: [422, "We couldn't read a barcode. Try again closer, or type it."],
  already_on_list: [409, "Already on your list"],
  hunt_list_full: [409, "Your list is full. Delete a bottle to add another."],
  invalid_merge: [409, "Those two are already the same bottle."],

  photo_not_found: [404, "We couldn't find that photo."],
  photo_too_large: [413, "This photo is too large. The limit is 20 MB and 64 megapixels."],
  photo_unsupported: [415, "We can't open this photo. Use a JPEG, PNG or WebP."],
  photo_too_old: [422, "This photo is too old to report."],
  photo_in_future: [422, "This photo is dated in the future. Check your phone's clock."],
  photo_id_taken: [409, "This photo was sent from another account."],
  photo_reported: [409, "This photo is part of a report. Withdraw its sightings instead."],

  store_not_found: [404, "We couldn't find that store."],
  too_far: [422, "You need to be at the store"],
  sighting_not_found: [404, "This sighting is no longer available."],
  sighting_gone: [409, "This bottle is already marked gone."],
  own_sighting: [403, "You can't confirm or flag your own sighting."],
  not_own_sighting: [403, "Only the hunter who reported this can change it."],
  already_confirmed: [409, "You already checked this one in the last 12 hours."],
  already_flagged: [409, "You already flagged this sighting."],
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

interface ApiErrorOptions extends ErrorOptions {
  /** Replaces the code's usual text. */
  message?: string;
  /** The path of the rejected input, such as `items.1.priceCents`. */
  field?: string;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: (typeof API_ERRORS)[ApiErrorCode][0];
  /** For developers: names the parameter and its value. Never logged. */
  readonly detail: string | undefined;
  readonly field: string | undefined;

  constructor(code: ApiErrorCode, detail?: string, options: ApiErrorOptions = {}) {
    const [status, message] = API_ERRORS[code];
    super(options.message ?? message, options);
    this.code = code;
    this.status = status;
    this.detail = detail;
    this.field = options.field;
  }
}
