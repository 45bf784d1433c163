import { pressButton, setTime } from './support/actions';
import { expect, test } from './support/fixtures';
import { clearFaults, getLocalTimeMs } from './support/inverterActions';

test.afterEach(({ stack }) => clearFaults(stack));

test('the developer panel loads an inverter home and switches its faults', async ({
  page,
}) => {
  const selectSimulator = async () => {
    await pressButton(page, 'Developer panel');
    await page.getByRole('radio', { name: 'hoymiles' }).click();
  };
  await setTime(page, getLocalTimeMs(0, 12));
  await selectSimulator();
  await pressButton(page, 'Replace all systems with this inverter');
  await page.getByRole('group', { name: /^Now: [1-9]/ }).waitFor();
  await selectSimulator();
  const faultSwitch = page.getByRole('switch', {
    name: 'offline',
    exact: true,
  });
  const banner = page.getByText('Inverter not reachable');

  await faultSwitch.click();
  await expect(banner).toBeAttached();

  await faultSwitch.click();
  await expect(banner).not.toBeAttached();
});
