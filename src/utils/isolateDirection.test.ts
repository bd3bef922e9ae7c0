import { isolateDirection } from './isolateDirection';

test.each(['ليلى حداد', 'נועה Levi'])('right-to-left text %s is isolated', text => {
  expect(isolateDirection(text)).toBe(`\u200e\u2068${text}\u2069`);
});

test.each(['Rosa Diaz', '박지민', '🥞'])('left-to-right text %s is unchanged', text => {
  expect(isolateDirection(text)).toBe(text);
});
