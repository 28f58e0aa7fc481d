import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listRequiredParts, rankContacts } from './contactSearch';
import { completeContact } from './contactValues';

test('every contact that a term finds contains one of its required parts', () => {
  const word = fc.string({ unit: fc.constantFrom(...'klm'), minLength: 1, maxLength: 10 });
  const property = fc.property(word, fc.array(word), (term, names) => {
    const contacts = names.map(name => completeContact({ name }));
    const hasExactMatch = names.some(name => name.includes(term));
    const parts = listRequiredParts(term, hasExactMatch);
    for (const { name } of rankContacts(contacts, [term])) {
      expect(name).toMatch(new RegExp(parts.join('|')));
    }
  });
  fc.assert(property, { seed: 20270108, numRuns: 2000 });
});
