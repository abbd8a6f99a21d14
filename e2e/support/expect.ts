import {expect as playwrightExpect} from '@playwright/test';

export const ACTION_TIMEOUT_MS = 30_000;

export const expect = playwrightExpect.configure({timeout: ACTION_TIMEOUT_MS});
