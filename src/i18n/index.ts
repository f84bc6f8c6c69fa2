import { createInstance } from 'i18next';
import { backup } from './backup';
import { breakdown } from './breakdown';
import { checks } from './checks';
import { common } from './common';
import { dashboard } from './dashboard';
import { dues } from './dues';
import { filing } from './filing';
import { form26as } from './form26as';
import { imports } from './imports';
import { insights } from './insights';
import { market } from './market';
import { onboarding } from './onboarding';
import { pro } from './pro';
import { reading } from './reading';
import { recovery } from './recovery';
import { reports } from './reports';
import { sample } from './sample';
import { settings } from './settings';
import { simulator } from './simulator';
import { tax } from './tax';
import { trades } from './trades';

const translation = {
  backup,
  breakdown,
  checks,
  common,
  dashboard,
  dues,
  filing,
  form26as,
  imports,
  insights,
  market,
  onboarding,
  pro,
  reading,
  recovery,
  reports,
  sample,
  settings,
  simulator,
  tax,
  trades,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Screens draw text, not markup. The HTML report does its own escaping.
  interpolation: { escapeValue: false },
});
