import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';

// Jest is the only place where the native builds of React Native and styled-components run, so a
// warning here is one that a phone would log.
let messages = [];

beforeEach(() => {
  messages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => messages.push(format(...args)));
  }
});

afterEach(() => {
  expect([...new Set(messages)]).toEqual([]);
});
