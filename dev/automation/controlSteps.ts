import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export type ControlName = string | RegExp;

export interface ControlSteps {
  getControl(role: Parameters<Page['getByRole']>[0], name: ControlName): Locator;
  pressButton(name: ControlName): Promise<void>;
  selectOption(name: ControlName): Promise<void>;
  selectTab(name: ControlName): Promise<void>;
  toggleCheckbox(name: ControlName): Promise<void>;
  fillFields(textsByLabel: Record<string, string>): Promise<void>;
}

export function createControlSteps(page: Page): ControlSteps {
  const getControl: ControlSteps['getControl'] = (role, name) =>
    page.getByRole(role, { name, exact: true });

  return {
    getControl,
    pressButton: (name) => getControl('button', name).click(),
    selectOption: (name) => getControl('radio', name).click(),
    selectTab: (name) => getControl('tab', name).click(),
    toggleCheckbox: (name) => getControl('checkbox', name).click(),
    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await getControl('textbox', label).fill(text);
      }
    },
  };
}
