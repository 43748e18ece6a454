import type { Page } from '@playwright/test';

import { measureContrast } from './measure-contrast';
import { measureScreen, type ScreenMeasurements } from './measure-screen';

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST_RATIO = 4.5;
const TRANSPARENT_TEXT_STYLE = `
  * { -webkit-text-fill-color: transparent !important; }
  text, tspan { fill: transparent !important; }
`;

function auditControl({
  label,
  hasRole,
  bounds,
}: ScreenMeasurements['controls'][number]): string[] {
  const width = Math.round(bounds.width);
  const height = Math.round(bounds.height);
  const description = `Control "${label}" at x=${Math.round(bounds.x)} y=${Math.round(bounds.y)}`;
  const violations = [];
  if (label === '') {
    violations.push(`${description} has no label`);
  }
  if (!hasRole) {
    violations.push(`${description} has no role`);
  }
  if (Math.min(width, height) < MIN_TARGET_SIZE) {
    violations.push(`${description} is ${width} x ${height} pt, below ${MIN_TARGET_SIZE} pt`);
  }
  return violations;
}

async function auditContrast(
  page: Page,
  screenshot: Buffer,
  texts: ScreenMeasurements['texts'],
): Promise<string[]> {
  const background = await page.screenshot({ style: TRANSPARENT_TEXT_STYLE });
  const ratios = await page.evaluate(measureContrast, {
    screenImage: screenshot.toString('base64'),
    backgroundImage: background.toString('base64'),
    textBounds: texts.map(({ bounds }) => bounds),
  });
  return ratios.flatMap((ratio, index) =>
    ratio < MIN_CONTRAST_RATIO
      ? `Text "${texts[index]?.text}" has contrast ${ratio.toFixed(2)}, below ${MIN_CONTRAST_RATIO}`
      : [],
  );
}

/** Returns one message per accessibility violation on the screen that `screenshot` shows. */
export async function auditScreen(page: Page, screenshot: Buffer): Promise<string[]> {
  const { controls, machineNumbers, texts } = await page.evaluate(measureScreen);
  return [
    ...machineNumbers
      .filter(({ isClipped }) => isClipped)
      .map(({ text }) => `Machine number ${text} is clipped or wrapped`),
    ...controls.flatMap(auditControl),
    ...(await auditContrast(page, screenshot, texts)),
  ];
}
