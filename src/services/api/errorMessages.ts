import { MAX_MEDIA_MEGABYTES, MAX_VIDEO_DURATION_SEC } from '../../platform/mediaLimits';
import { isApiError, type ApiErrorCode } from './apiError';
import { limits } from './limits.generated';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const MISSING_CONTENT_MESSAGE = "This isn't available anymore.";

const MESSAGES_BY_CODE: Record<ApiErrorCode, string> = {
  network_error: "We can't reach Threefold right now. Check your connection and try again.",
  storage_error: "We couldn't save to this phone. Free up some space and try again.",
  invalid_input: "Something here doesn't look right. Check it and try again.",
  unauthenticated: 'Please sign in again.',
  forbidden: MISSING_CONTENT_MESSAGE,
  not_found: MISSING_CONTENT_MESSAGE,
  payload_too_large: "That's too large to send.",
  rate_limited: "That's a lot at once. Try again in a moment.",
  unavailable: 'Threefold is busy right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Please try again.',
  code_incorrect: "That code doesn't match. Check the email and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  account_suspended: 'This account has been suspended.',
  profile_required: 'Finish setting up your profile first.',
  handle_taken: 'That handle is taken. Try another.',
  future_date: "That day hasn't started yet. Check the date on your phone.",
  revision_conflict: 'This entry was changed elsewhere.',
  entry_deleted: 'This entry was deleted on another device.',
  offset_mismatch: 'The upload was interrupted. Please try again.',
  media_unavailable: 'A photo or video is no longer available. Remove it and try again.',
  media_unsupported: "That kind of file isn't supported. Choose another photo or video.",
  media_corrupt: "A photo or video couldn't be read. Choose another.",
  media_too_large: `Photos can be up to ${MAX_MEDIA_MEGABYTES.photo} MB, and videos up to ${MAX_MEDIA_MEGABYTES.video} MB.`,
  media_too_long: `Videos can be up to ${MAX_VIDEO_DURATION_SEC} seconds long.`,
  media_too_many_pixels: 'Photos can be up to 16 megapixels.',
  range_not_satisfiable: UNKNOWN_ERROR_MESSAGE,
  quota_exceeded: "You've used today's suggestions. More arrive tomorrow.",
  cannot_message: "You can't message this person right now.",
  not_a_member: "You're not a member of that community anymore.",
  role_required: "Your role in this community doesn't allow that.",
  leadership_transfer_required: 'Choose a new Leader before you leave.',
  limit_reached: 'Threefold is open on too many devices. Close it on one and try again.',
};

function describeLength(label: string, limit: { minLength: number; maxLength: number }): string {
  return limit.minLength === 0
    ? `${label} can be up to ${limit.maxLength} characters.`
    : `${label} needs ${limit.minLength} to ${limit.maxLength} characters.`;
}

const MESSAGES_BY_FIELD: Record<string, string | undefined> = {
  email: 'Enter an email address like name@example.com.',
  code: 'Enter the 6 digits from the email.',
  handle: `A handle needs ${limits.handle.minLength} to ${limits.handle.maxLength} letters, numbers or underscores.`,
  displayName: describeLength('Your name', limits.displayName),
  bio: describeLength('Your bio', limits.bio),
  items: `Write at least one gratitude, up to ${limits.itemText.maxLength} characters each.`,
  mediaIds: `An entry can hold up to ${limits.entryMedia.maxItems} photos or videos.`,
  communityId: 'Choose a community to share with.',
  note: describeLength('Your note', limits.noteText),
  text: `Write up to ${limits.commentText.maxLength} characters for a comment, ${limits.messageText.maxLength} for a message or ${limits.communityPrompt.maxLength} for a prompt.`,
  query: describeLength('A search', limits.searchQuery),
  name: describeLength('A community name', limits.communityName),
  description: describeLength('The description', limits.communityDescription),
  details: describeLength('The details', limits.reportDetails),
};

function describeRetryDelay(retryAfterSec: number): string {
  const minuteCount = Math.ceil(retryAfterSec / 60);
  if (minuteCount <= 1) {
    return 'a minute';
  }
  return minuteCount <= 90 ? `${minuteCount} minutes` : `${Math.ceil(minuteCount / 60)} hours`;
}

/** Returns the sentence that users see for any failure. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return UNKNOWN_ERROR_MESSAGE;
  }
  if (error.code === 'rate_limited' && error.retryAfterSec !== undefined) {
    return `That's a lot at once. Try again in ${describeRetryDelay(error.retryAfterSec)}.`;
  }
  if (error.code === 'invalid_input' && error.field !== undefined) {
    // An array element is reported with its index, as in `items.0`.
    const [fieldName] = error.field.split(/\W/);
    return MESSAGES_BY_FIELD[fieldName] ?? MESSAGES_BY_CODE.invalid_input;
  }
  // A newer server may send a code that this version of the app does not know.
  return MESSAGES_BY_CODE[error.code] ?? UNKNOWN_ERROR_MESSAGE;
}
