import { defineScene } from '../support/browser/scenes';

defineScene('first launch', {}, async ({ capture }) => {
  await capture('first-launch');
});
