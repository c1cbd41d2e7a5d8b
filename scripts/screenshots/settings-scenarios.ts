import type { Entitlement } from '@/domain/entitlement';
import type { FakeSettings } from '../../dev/fake-settings';
import { pressButton } from '../preview/page-actions';
import { FRESH_INSTALL, type Scenario, type Scenarios, scrollToEnd } from './scenario';

function createStatusScenario(path: string, status: Entitlement['status']): Scenario {
  const expiresAt = status === 'trial' ? '2027-01-22T12:00:00.000Z' : '2028-01-08T12:00:00.000Z';
  return {
    path,
    itemCount: 25,
    settings: { isTrialEligible: false },
    editState: (state) => Object.assign(state.entitlement, { status, expiresAt }),
    interact: scrollToEnd,
  };
}

function createPurchaseScenario(billingMode: FakeSettings['billingMode']): Scenario {
  return {
    path: '/paywall',
    settings: { billingMode },
    interact: (page, t) => pressButton(page, t('premium.startTrial')),
  };
}

export const SETTINGS_SCENARIOS: Scenarios = {
  settings: { path: '/settings', hasVariants: true },
  'settings-not-asked': { ...FRESH_INSTALL, path: '/settings' },
  'settings-android-denied': {
    path: '/settings',
    settings: { platform: 'android', permission: 'denied' },
  },
  'settings-android-help': {
    path: '/settings',
    settings: { platform: 'android' },
    interact: (page) => pressButton(page, 'Keep reminders working'),
  },
  'settings-free': { path: '/settings', interact: scrollToEnd },
  'settings-trial': createStatusScenario('/settings', 'trial'),
  'settings-active': createStatusScenario('/settings', 'active'),
  'settings-expired': createStatusScenario('/settings', 'expired'),
  'settings-privacy': { path: '/privacy' },
  'settings-terms': { path: '/terms' },
};

export const PAYWALL_SCENARIOS: Scenarios = {
  paywall: { path: '/paywall', hasVariants: true },
  'paywall-item-limit': {
    path: '/paywall?reason=addItem',
    itemCount: 20,
    hasVariants: true,
    interact: scrollToEnd,
  },
  'paywall-loading': { path: '/paywall', settings: { billingMode: 'hanging' } },
  'paywall-no-trial': { path: '/paywall', settings: { isTrialEligible: false } },
  'paywall-purchasing': createPurchaseScenario('slow'),
  'paywall-pending': createPurchaseScenario('pending'),
  'paywall-cancelled': createPurchaseScenario('cancelled'),
  'paywall-refused': createPurchaseScenario('refused'),
  'paywall-offline': { path: '/paywall', settings: { isOnline: false } },
  'paywall-store-unavailable': { path: '/paywall', settings: { billingMode: 'unavailable' } },
  'paywall-nothing-to-restore': {
    path: '/paywall',
    interact: (page) => pressButton(page, 'Restore purchases'),
  },
  'paywall-trial': createStatusScenario('/paywall', 'trial'),
  'paywall-active': createStatusScenario('/paywall', 'active'),
  'paywall-expired': createStatusScenario('/paywall', 'expired'),
};
