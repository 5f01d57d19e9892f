import AxeBuilder from '@axe-core/playwright';
import { expect } from './helpers/fixtures';
import { testEveryState } from './helpers/states';

const FAILING_IMPACTS = ['serious', 'critical'];

const describeViolation = ({ id, nodes }) =>
  nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);

/** Returns the text that is directly inside a View, which a phone cannot show. */
const listTextOutsideText = () =>
  [...document.querySelectorAll('div[class*=css-]:not([dir])')]
    .flatMap(view => [...view.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .map(node => node.data);

testEveryState(async page => {
  expect(await page.evaluate(listTextOutsideText)).toEqual([]);

  // Legacy mode scans in the page itself instead of opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  expect(
    violations
      .filter(violation => FAILING_IMPACTS.includes(violation.impact))
      .flatMap(describeViolation),
  ).toEqual([]);
});
