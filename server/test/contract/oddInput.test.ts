import { hasRequestBody } from '@treuva/domain/contract/endpoint';
import { endpoints } from '@treuva/domain/contract/endpoints';
import { buildRequest, getPathParameters } from '@treuva/domain/contract/request';
import { validateInput } from '@treuva/domain/schemas/validate';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/db/pagination';
import { startTestServer } from '../testServer';
import { createExtremeCompany } from './extremeCompany';
import { listInputFields, replaceValue } from './inputFields';
import { CURSOR_VALUES, listEdgeValues, ODD_VALUES, WRONG_TYPES } from './oddValues';
import { populateCompany } from './populatedCompany';
import { listEndpointNames, PROPERTY_OPTIONS, rollBackWrites, sendRequest } from './requests';
import { getRequiredInput, getSampleInput } from './sampleInputs';

const RUNS_PER_FIELD = 4;
const PLACEHOLDER = 'PLACEHOLDER';

const server = await startTestServer();
const owner = await createExtremeCompany(server);
const company = await populateCompany(server, owner);
rollBackWrites(server);

const NAMES_WITH_INPUT = listEndpointNames(({ input }) => Object.keys(input.fields).length > 0);

function isInUrl(endpoint, [key]) {
  return !hasRequestBody(endpoint) || getPathParameters(endpoint).includes(key);
}

async function sendChangedSample(name, path, value) {
  // A URL cannot encode an unpaired surrogate.
  const isUrlText = typeof value === 'string' && isInUrl(endpoints[name], path);
  const sentValue = isUrlText ? value.toWellFormed() : value;
  const sample = await getSampleInput(server, company, name);
  return sendRequest(owner, name, replaceValue(sample, path, sentValue));
}

/** Inserts `rawText` into the URL or the JSON body without encoding it. */
async function sendRawValue(name, path, rawText) {
  const input = replaceValue(await getSampleInput(server, company, name), path, PLACEHOLDER);
  const { method, url, body } = buildRequest(endpoints[name], input);
  const response = await fetch(server.url + url.replace(PLACEHOLDER, rawText), {
    method,
    headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body).replace(`"${PLACEHOLDER}"`, rawText),
  });
  return { status: response.status, text: await response.text() };
}

it('a value of the wrong type makes no schema throw a TypeError', () => {
  for (const name of NAMES_WITH_INPUT) {
    const inputs = listInputFields(name).flatMap(({ path }) =>
      WRONG_TYPES.map(value => replaceValue({}, path, value)),
    );
    for (const input of inputs) {
      const label = `${name} ${JSON.stringify(input)}`;
      expect(() => validateInput(endpoints[name].input, input), label).not.toThrow(TypeError);
    }
  }
});

describe('a read succeeds with extreme values stored', () => {
  const cases = listEndpointNames(({ method }) => method === 'GET').flatMap(name => {
    const formats = endpoints[name].input.fields.format?.describe().oneOf;
    return formats ? formats.map(format => [name, { format }]) : [[name, {}]];
  });

  it.each(cases)('%s %j', async (name, overrides) => {
    const input = { ...(await getRequiredInput(server, company, name)), ...overrides };
    expect(await sendRequest(owner, name, input)).toMatchObject({ status: 200 });
  });
});

describe('an odd value in one field causes no server error', () => {
  it.each(NAMES_WITH_INPUT)('%s', name => {
    const changes = listInputFields(name).map(field =>
      fc.record({
        path: fc.constant(field.path),
        value: fc.oneof(
          { arbitrary: fc.constantFrom(...listEdgeValues(field)), weight: 2 },
          { arbitrary: fc.constantFrom(...ODD_VALUES), weight: 1 },
        ),
      }),
    );
    return fc.assert(
      fc.asyncProperty(fc.oneof(...changes), async ({ path, value }) => {
        expect((await sendChangedSample(name, path, value)).status).toBeLessThan(500);
      }),
      {
        ...PROPERTY_OPTIONS,
        // With one seed, every endpoint would draw the same few values.
        seed: NAMES_WITH_INPUT.indexOf(name),
        numRuns: changes.length * RUNS_PER_FIELD,
      },
    );
  });
});

describe('text that no serializer produces', () => {
  const fields = NAMES_WITH_INPUT.filter(name => !endpoints[name].upload).flatMap(name =>
    listInputFields(name).map(({ path }) => ({ name, path })),
  );
  const urlFields = fields.filter(({ name, path }) => isInUrl(endpoints[name], path));
  const bodyFields = fields.filter(field => !urlFields.includes(field));

  it('the JSON number 1e400 is rejected', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...bodyFields), async ({ name, path }) => {
        expect(await sendRawValue(name, path, '1e400')).toMatchObject({ status: 400 });
      }),
      PROPERTY_OPTIONS,
    ));

  it('a repeated query parameter is rejected', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...urlFields), async ({ name, path }) => {
        fc.pre(!getPathParameters(endpoints[name]).includes(path[0]));
        expect(await sendRawValue(name, path, `1&${path[0]}=2`)).toMatchObject({ status: 400 });
      }),
      PROPERTY_OPTIONS,
    ));

  it('a malformed percent-escape causes no server error', () => {
    const escapes = fc.constantFrom('%', '%zz', '%FF', '%ED%A0%BD');
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...urlFields), escapes, async ({ name, path }, escape) => {
        expect((await sendRawValue(name, path, escape)).status).toBeLessThan(500);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a cursor with one forged value causes no server error', () => {
  it.each([
    ...listEndpointNames(({ input }) => input.fields.cursor).map(name => [name, {}]),
    ['listContacts', { q: 'Keller' }],
    ['listDocuments', { q: 'receipt' }],
  ])('%s %j', async (name, filter) => {
    const input = { ...(await getRequiredInput(server, company, name)), ...filter, limit: 1 };
    const { nextCursor } = await owner.call(name, input);
    const values = JSON.parse(Buffer.from(nextCursor, 'base64url').toString());
    await fc.assert(
      fc.asyncProperty(
        fc.nat(values.length - 1),
        fc.constantFrom(...CURSOR_VALUES),
        async (index, value) => {
          const cursor = encodeCursor(values.with(index, value));
          expect((await sendRequest(owner, name, { ...input, cursor })).status).toBeLessThan(500);
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 20 },
    );
  });
});
