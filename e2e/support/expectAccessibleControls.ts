import { expect, type Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab', 'textbox'] as const;

/** react-native-web gives each enabled Pressable a `tabindex` of 0. An input has an implicit role. */
const MISSING_ROLE_SELECTOR = '[tabindex="0"]:not([role], input, textarea)';

/** A placeholder counts as an accessible name, but a screen reader stops announcing it once the input has text. */
const UNLABELED_INPUT_SELECTOR = ':is(input, textarea):not([aria-label])';

/** The assertion is soft, so that a failure does not prevent the remaining screenshots of the test. */
export async function expectAccessibleControls(page: Page, screenName: string): Promise<void> {
  const locators = [
    ...CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^$/ })),
    ...[MISSING_ROLE_SELECTOR, UNLABELED_INPUT_SELECTOR].map((selector) =>
      page.locator(`${selector}:not([aria-hidden="true"], [aria-hidden="true"] *)`).filter({ visible: true }),
    ),
  ];
  const controlMarkup = await Promise.all(
    locators.map((locator) => locator.evaluateAll((elements) => elements.map((element) => element.outerHTML))),
  );
  expect.soft(controlMarkup.flat(), `Controls without a role or a name on screenName=${screenName}`).toEqual([]);
}
