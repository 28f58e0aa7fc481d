import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addMember } from '../../../dev/accounts';
import { startTestServer } from '../testServer';
import { findFieldTest, getValue, listInputFields, replaceValue } from './inputFields';
import { populateCompany } from './populatedCompany';
import { ENDPOINT_NAMES, listEndpointNames, sendRequest } from './requests';
import { getRequiredInput, getSampleInput } from './sampleInputs';

const server = await startTestServer();
const ownCompany = await populateCompany(server);
const otherCompany = await populateCompany(server);

// As an Owner of both, the caller is kept from the other company by X-Company-Id alone.
const { owner, admin } = ownCompany.team;
await addMember(server, otherCompany.ids.company, 'owner', owner.user.email);

function isIdField(field) {
  return findFieldTest(field, 'matches')?.params.regex.source.includes('[0-9a-f]{8}');
}

/** No valid request fills these with the id of a record. Each has its own test below. */
const NEW_RECORD_ID_FIELDS = ['createInvoice id', 'createItem variants.0.id'];

const ID_FIELDS = ENDPOINT_NAMES.flatMap(name =>
  listInputFields(name)
    .filter(isIdField)
    .map(({ path }) => ({ label: `${name} ${path.join('.')}`, name, path })),
).filter(({ label }) => !NEW_RECORD_ID_FIELDS.includes(label));

const { rows: tables } = await sql`
  select schemaname || '.' || tablename as name from pg_tables
  where schemaname in ('public', 'graphile_worker') and tablename <> 'rate_limits'
`.execute(server.db);

async function hashTables() {
  const queries = tables.map(
    ({ name }) => sql`
      select ${sql.lit(name)} as name, md5(string_agg(stored::text, '' order by stored::text))
      from ${sql.table(name)} stored`,
  );
  return (await sql`${sql.join(queries, sql` union all `)} order by name`.execute(server.db)).rows;
}

async function expectNotFound(name, input) {
  const previousHashes = await hashTables();
  expect(await sendRequest(owner, name, input)).toMatchObject({ status: 404 });
  expect(await hashTables()).toEqual(previousHashes);
}

describe("another company's id gets 404 and changes no table", () => {
  it.each(ID_FIELDS)('$label', async ({ name, path }) => {
    const input = await getSampleInput(server, ownCompany, name);
    const otherId = getValue(await getSampleInput(server, otherCompany, name), path);
    expect(Object.values(otherCompany.ids), 'the sample must fill this field').toContain(otherId);
    await expectNotFound(name, replaceValue(input, path, otherId));
  });

  it.each([...new Set(ID_FIELDS.map(({ name }) => name))])('%s with all its ids', async name =>
    expectNotFound(name, await getSampleInput(server, otherCompany, name)),
  );

  it('createInvoice with the id of an invoice', () =>
    expectNotFound('createInvoice', {
      id: otherCompany.ids.paidInvoice,
      contactId: ownCompany.ids.customer,
    }));

  it('createItem with the id of a variant', () => {
    const variants = [{ id: otherCompany.ids.variant, name: 'Oak' }];
    return expectNotFound('createItem', { name: 'Chair', unitPriceChf: '80.00', variants });
  });

  describe.each(['createNote', 'listNotes'])('%s', name => {
    it.each([
      ['invoice', otherCompany.ids.overdueInvoice],
      ['posting', otherCompany.ids.manualEntry],
      ['document', otherCompany.ids.document],
      ['company', otherCompany.ids.company],
    ])('with the target type %s', (targetType, targetId) =>
      expectNotFound(name, { targetType, targetId, text: 'Hi' }),
    );
  });
});

describe('a read without filters holds no id of another company', () => {
  const names = listEndpointNames(
    ({ method, output }) => method === 'GET' && output.type === 'json',
  );

  it.each(names)('%s', async name => {
    const input = await getRequiredInput(server, ownCompany, name);
    const json = JSON.stringify(await admin.call(name, input));
    expect(Object.values(otherCompany.ids).filter(id => json.includes(id))).toEqual([]);
  });
});
