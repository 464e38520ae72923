import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe finds against WCAG 2.1 A and AA, one line for each rule that is broken. */
export async function accessFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  const options: axe.RunOptions = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    resultTypes: ['violations'],
  };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then(({ violations }) => violations)`,
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Text and controls that stick out sideways, of the window or of the card that holds them. */
export const overflowFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const faults: string[] = [];
    for (const part of document.querySelectorAll('[dir=auto], button, input, select, textarea')) {
      const { left, right, width } = part.getBoundingClientRect();
      if (width === 0) continue;
      for (let holder = part.parentElement; holder; holder = holder.parentElement) {
        const { overflowX, overflowY, textOverflow, borderRightWidth } = getComputedStyle(holder);
        const scrollsSideways = overflowX === 'auto' && overflowY === 'hidden';
        if (scrollsSideways || textOverflow === 'ellipsis') break;
        if (holder.classList.contains('leaflet-container')) break;
        if (holder !== document.body && borderRightWidth === '0px') continue;
        const edge = holder.getBoundingClientRect();
        if (left >= edge.left - 1 && right <= edge.right + 1) continue;
        faults.push(`sticks out: ${part.ariaLabel ?? part.textContent}`);
        break;
      }
    }
    return faults;
  });
