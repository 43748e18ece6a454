import { expect, test, type Page } from '@playwright/test';

import { auditScreen } from './support/audit/audit-screen';

async function auditHtml(page: Page, html: string): Promise<string[]> {
  await page.setContent(`<body style="margin: 0; font: bold 32px sans-serif">${html}</body>`);
  return auditScreen(page, await page.screenshot());
}

test('accepts a labelled 44 pt control and readable text', async ({ page }) => {
  const html = '<button style="width: 44px; height: 44px">OK</button><p>Readable</p>';

  expect(await auditHtml(page, html)).toEqual([]);
});

test('reports a target below 44 pt', async ({ page }) => {
  const html = '<button style="display: block; width: 44px; height: 43px">OK</button>';

  expect(await auditHtml(page, html)).toEqual([
    'Control "OK" at x=0 y=0 is 44 x 43 pt, below 44 pt',
  ]);
});

test('reports a control without a label', async ({ page }) => {
  const html = '<button style="display: block; width: 44px; height: 44px"></button>';

  expect(await auditHtml(page, html)).toEqual(['Control "" at x=0 y=0 has no label']);
});

test('reports a machine number that its container clips', async ({ page }) => {
  const html = '<p style="width: 60px; overflow: hidden" data-testid="machine-number">48879</p>';

  expect(await auditHtml(page, html)).toEqual(['Machine number 48879 is clipped or wrapped']);
});

test('measures contrast against a background that a sibling element draws', async ({ page }) => {
  const html = `
    <div style="position: fixed; inset: 0; background: #555"></div>
    <p style="position: relative; color: #000">Dim</p>`;

  expect(await auditHtml(page, html)).toEqual(['Text "Dim" has contrast 2.82, below 4.5']);
});

test('skips text that a swipe has moved off the screen', async ({ page }) => {
  const html = '<p style="transform: translateX(-100px)">Row</p>';

  expect(await auditHtml(page, html)).toEqual([]);
});
