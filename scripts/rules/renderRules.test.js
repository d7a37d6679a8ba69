import fs from 'node:fs';
import path from 'node:path';
import { COLLECTIONS } from '../../domain/collections';
import { renderRules } from './renderRules';

test('firestore.rules is what `npm run rules` generates', () => {
  expect(fs.readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8')).toBe(
    renderRules(COLLECTIONS),
  );
});
