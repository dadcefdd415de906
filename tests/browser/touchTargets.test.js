import { launchChromium } from "../../dev/chromium";
import { findSmallTouchTargets } from "../../dev/screenshots/touchTargets";

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});

afterAll(() => browser.close());

test("names a control that is 47 points tall", async () => {
  await page.setContent('<div role="tab" style="width: 90px; height: 47px">Form</div>');

  expect(await findSmallTouchTargets(page)).toEqual([
    'tab "Form" is 90 x 47 points, expected at least 48 x 48',
  ]);
});

test("names a narrow input by its label", async () => {
  await page.setContent(
    '<input aria-label="Unit" style="box-sizing: border-box; width: 40px; height: 48px">',
  );

  expect(await findSmallTouchTargets(page)).toEqual([
    'input "Unit" is 40 x 48 points, expected at least 48 x 48',
  ]);
});

test("accepts a control of 48 x 48 points", async () => {
  await page.setContent('<button style="width: 48px; height: 48px">OK</button>');

  expect(await findSmallTouchTargets(page)).toEqual([]);
});

test("ignores a control on a hidden screen", async () => {
  await page.setContent('<div aria-hidden="true"><button>OK</button></div>');

  expect(await findSmallTouchTargets(page)).toEqual([]);
});
