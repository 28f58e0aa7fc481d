import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createUserClient } from '../../../dev/accounts';
import { startTestServer } from '../../test/testServer';
import { createUidRegister } from './uidRegister';

const readFixture = name =>
  readFileSync(`${import.meta.dirname}/fixtures/${name}.xml`, 'utf8').trim();

const SEARCH_RESPONSE = readFixture('search-200');
const RATE_LIMIT_FAULT = readFixture('fault-rate-limit-500');
const [, ORGANISATION] = SEARCH_RESPONSE.match(/<organisation>(.*?)<\/organisation><rating>/);
const PO_BOX = '<address><addressCategory>POBOX</addressCategory><town>Bern</town></address>';
const UID_RESPONSE = readFixture('getbyuid-empty-200').replace(
  '<GetByUIDResult/>',
  `<GetByUIDResult><organisationType>${ORGANISATION.replace('<address ', `${PO_BOX}<address `)}</organisationType></GetByUIDResult>`,
);

let requestBodies;
/** Null makes the SOAP server hang. */
let soapResponse;

const soapServer = createServer(async (request, response) => {
  requestBodies.push((await text(request)).replace(/>\s+</g, '><'));
  if (soapResponse) response.writeHead(soapResponse.status ?? 200).end(soapResponse.body);
}).listen(0, '127.0.0.1');
await once(soapServer, 'listening');
afterAll(() => soapServer.close().closeAllConnections());

const register = createUidRegister(`http://127.0.0.1:${soapServer.address().port}`, 3000);
const server = await startTestServer({ register });

beforeEach(async () => {
  requestBodies = [];
  await server.db.deleteFrom('registerCache').execute();
});

async function searchRegister(q) {
  const client = await createUserClient(server);
  return (await client.call('searchRegister', { q })).items;
}

it('maps a UID hit with its legal address and VAT number', async () => {
  soapResponse = { body: UID_RESPONSE };
  expect(await searchRegister('CHE-123.456.788')).toEqual([
    {
      uid: 'CHE-123.456.788',
      legalName: 'Muster AG',
      legalForm: 'AG',
      seat: 'Zürich',
      address: {
        street: 'Bahnhofstrasse',
        buildingNumber: '1',
        zip: '8001',
        city: 'Zürich',
        country: 'CH',
      },
      vatNumber: 'CHE-123.456.788',
    },
  ]);
});

it('maps a name hit that has no VAT registration', async () => {
  soapResponse = { body: SEARCH_RESPONSE };
  const [, soleTrader] = await searchRegister('Muster');
  expect(soleTrader).toMatchObject({ legalName: 'Muster Velo & Sport', vatNumber: null });
});

it.each([
  ['Muster', 'request-search'],
  ['che116068369', 'request-getbyuid'],
])('sends the documented request for %s', async (q, fixtureName) => {
  soapResponse = { body: SEARCH_RESPONSE };
  await searchRegister(q);
  expect(requestBodies).toEqual([readFixture(fixtureName)]);
});

it('escapes markup in the search term', async () => {
  soapResponse = { body: SEARCH_RESPONSE };
  await searchRegister('A & <B>');
  expect(requestBodies[0]).toContain('A &amp; &lt;B&gt;');
});

it('serves a repeated search from the cache', async () => {
  soapResponse = { body: SEARCH_RESPONSE };
  await searchRegister('Muster');
  expect(await searchRegister('muster')).toHaveLength(2);
  expect(requestBodies).toHaveLength(1);
});

it.each([
  ['an unknown UID', { body: readFixture('getbyuid-empty-200') }],
  [
    'a wrong check digit',
    {
      status: 500,
      body: RATE_LIMIT_FAULT.replaceAll('Request_limit_exceeded', 'Data_validation_failed'),
    },
  ],
])('returns no match for %s', async (_name, response) => {
  soapResponse = response;
  expect(await searchRegister('CHE-123.456.789')).toEqual([]);
});

it.each([
  ['a rate-limit fault', { status: 500, body: RATE_LIMIT_FAULT }],
  ['an HTML error page', { status: 502, body: '<html>Bad gateway</html>' }],
  ['a timeout', null],
])('returns register_unavailable for %s', async (_name, response) => {
  soapResponse = response;
  await expect(searchRegister('Muster')).rejects.toMatchObject({ code: 'register_unavailable' });
});
