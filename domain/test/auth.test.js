import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { extractSignInCode, signInCodeSchema } from '../src/index.js';
import { testParsing } from './parsing.js';

describe('a sign-in code', () => {
  testParsing(signInCodeSchema, [
    ['012345', '012345'],
    ['123 456', '123456'],
    ['123-456', '123456'],
    [' 1 2 3 4 5 6\n', '123456'],
    ['\u200e123456', '123456'],
    ['০১২৩৪৫', '012345'],
    ['12345', /6-digit/],
    ['1234567', /6-digit/],
    ['12345O', /6-digit/],
    [123456, /6-digit/],
  ]);
});

describe('extractSignInCode', () => {
  for (const [text, expected] of [
    ['', ''],
    ['01', '01'],
    ['123 456', '123456'],
    ['1234567', '123456'],
    ['012345 is your Fullflame sign-in code. It expires in 10 minutes.', '012345'],
    ['Valid for 10 minutes: 654321', '654321'],
    ['Valid for 10 minutes: 654 321', '654321'],
    ['Call 800-123-4567 if you did not ask for 654321', '654321'],
    ['কোড ০১২৩৪৫', '012345'],
  ]) {
    it(`finds "${expected}" in "${text}"`, () => assert.equal(extractSignInCode(text), expected));
  }
});
