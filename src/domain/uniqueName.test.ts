import { createNameAllocator } from './uniqueName';

it('numbers names that differ only in case', () => {
  expect(['Report', 'REPORT'].map(createNameAllocator())).toEqual(['Report', 'REPORT (2)']);
});

it('skips a numbered name that is already allocated', () => {
  expect(['A (2)', 'A', 'A'].map(createNameAllocator())).toEqual(['A (2)', 'A', 'A (3)']);
});
