import { parse } from 'postcss';

import type { ColorScheme } from '@/domain/capture';

import { resolveMediaRules } from './resolveMediaRules';

function resolveCss(css: string, colorScheme: ColorScheme = 'light') {
  const root = parse(css);
  const matchesQuery = (query: string) => ['screen', '(min-width:0px)'].includes(query);
  resolveMediaRules(root, { colorScheme, matchesQuery });
  return root.toString();
}

it('makes a matching screen rule apply in print', () => {
  expect(resolveCss('@media screen{p{top:0}}')).toBe('@media all{p{top:0}}');
});

it('removes a rule that does not match', () => {
  expect(resolveCss('@media (min-width:2000px){p{top:0}}')).toBe('');
});

it('keeps only the page breaks of a print rule', () => {
  expect(resolveCss('@media print{p{display:none;break-before:page}}')).toBe(
    '@media all{p{break-before:page}}',
  );
});

it('uses the colour scheme of the Preview', () => {
  const css = '@media(prefers-color-scheme: dark){p{color:white}}';
  expect([resolveCss(css, 'dark'), resolveCss(css, 'light')]).toEqual([
    '@media all{p{color:white}}',
    '',
  ]);
});

it('removes page rules', () => {
  expect(resolveCss('@page{size:A3}')).toBe('');
});
