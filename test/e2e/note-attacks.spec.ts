import { expect, test } from '@playwright/test';
import { LANDSCAPE_PHONE, openPlay } from './play-page';

const ROUND_COUNT = 150;
/** A chord and three strip notes. */
const KEY_CODES = ['KeyZ', 'KeyK', 'KeyL', 'KeyT'];

test.use({ viewport: LANDSCAPE_PHONE });

// The audio thread renders while a note's envelope is being scheduled, at a different point each time.
test('none of many quick piano notes is silent', async ({ page }) => {
  await openPlay(page);

  const gains = await page.evaluate(
    async ({ roundCount, keyCodes }) => {
      const { setTargetAtTime } = AudioParam.prototype;
      const decayingGains: AudioParam[] = [];
      AudioParam.prototype.setTargetAtTime = function (target, time, timeConstant) {
        // A release is faster than any piano decay.
        if (timeConstant > 0.3) decayingGains.push(this);
        return setTargetAtTime.call(this, target, time, timeConstant);
      };
      const sendKeys = (type: string) =>
        keyCodes.forEach((code) => window.dispatchEvent(new KeyboardEvent(type, { code })));
      const getAudioTime = () => window.audioProbe.analyser?.context.currentTime ?? Infinity;
      const values = [];

      for (let round = 0; round < roundCount; round += 1) {
        sendKeys('keydown');
        const endTime = getAudioTime() + 0.04;
        do await new Promise((resolve) => setTimeout(resolve, 10));
        while (getAudioTime() < endTime);
        values.push(...decayingGains.splice(0).map((gain) => gain.value));
        sendKeys('keyup');
      }
      return values;
    },
    { roundCount: ROUND_COUNT, keyCodes: KEY_CODES },
  );

  expect(gains.length).toBeGreaterThan(ROUND_COUNT);
  expect(gains.filter((gain) => gain < 0.1)).toEqual([]);
});
