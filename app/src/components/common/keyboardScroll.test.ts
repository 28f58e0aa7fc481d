import { expect, it } from '@jest/globals';
import { getRevealOffset } from './keyboardScroll';

const viewport = { top: 100, height: 300 };

it('scrolls a covered field and its error line above the keyboard', () => {
  expect(getRevealOffset({ top: 500, height: 48 }, viewport)).toBe(280);
});

it('does not scroll to a field that is in view', () => {
  expect(getRevealOffset({ top: 200, height: 48 }, viewport)).toBeNull();
});
