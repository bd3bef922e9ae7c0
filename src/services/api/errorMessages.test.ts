import { getErrorMessage } from './errorMessages';

test.each([
  ['displayName', 'Your name needs 1 to 50 characters.'],
  ['bio', 'Your bio can be up to 160 characters.'],
  ['items.1', 'Write at least one gratitude, up to 500 characters each.'],
])('invalid %s names the field and its limit', (field, expectedMessage) => {
  expect(getErrorMessage({ status: 400, code: 'invalid_input', field })).toBe(expectedMessage);
});

test('a rate limit says how long to wait', () => {
  const message = getErrorMessage({ status: 429, code: 'rate_limited', retryAfterSec: 1500 });

  expect(message).toContain('25 minutes');
});

test.each([new TypeError('x is undefined'), { status: 418, code: 'added_later' }])(
  'an unknown failure shows no technical detail: %p',
  error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
