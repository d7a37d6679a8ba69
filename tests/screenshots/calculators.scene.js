import { expect, test } from '../support/browser/fixtures';

async function openCalculator(app, title, entries = {}) {
  await app.press(new RegExp(`^${title}`));
  for (const [label, text] of Object.entries(entries)) await app.fill(label, text);
}

test('metric calculators', async ({ app, sample, capture }) => {
  await app.signIn(sample.firm.owner);
  await app.openTab('Calculators');
  await capture('calculator-list');

  await openCalculator(app, 'Paint needed');
  await capture('calculator-empty');
  await app.fill('Area', '40');
  await expect(app.getText('8 L')).toBeVisible();
  await capture('calculator-paint');
  await app.press('Add to a project');
  await app.press(/^Project/);
  await app.press(/^Loft conversion/, 'checkbox');
  await app.press('Draft quote', 'radio');
  await capture('calculator-add-to-project');
  await app.press('Add');
  await app.press('Back');

  await openCalculator(app, 'Voltage drop', { Current: '16', Length: '18' });
  await capture('calculator-voltage-drop');
  await app.press('Back');
  await openCalculator(app, 'Ohm’s law', { Voltage: '230', Resistance: '4.7' });
  await capture('calculator-ohms-law');
  await app.press('Back');
  await openCalculator(app, 'Paint for a room', { 'Room length': '4x', 'Room width': '-3' });
  await capture('calculator-errors');
  await app.press('Back');
  await openCalculator(app, 'Drain fall', { 'Length of run': '12' });
  await capture('calculator-drain-fall');
});

test('imperial calculators', async ({ app, sample, capture }) => {
  const { firm } = sample;
  const { uid, name } = firm.owner;
  firm.add(
    'users',
    { id: uid, name, units: 'imperial' },
    { serverFields: { companyId: firm.companyId } },
  );
  await firm.save();
  await app.signIn(firm.owner);
  await app.openTab('Calculators');

  await openCalculator(app, 'Stair rise', {
    'Total height': `8' 6"`,
    'Tread (optional)': '10 1/4',
    'Number of risers': '13',
  });
  await capture('calculator-imperial-stairs');
  await app.press('Back');
  await openCalculator(app, 'Bricks needed', { 'Wall area': '1,250' });
  await app.press(/^Brick size/);
  await capture('calculator-brick-sizes');
  await app.press(/^US modular/, 'checkbox');
  await capture('calculator-imperial-bricks');
});
