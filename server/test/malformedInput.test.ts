import { randomUUID } from 'node:crypto';
import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { createTestEmail } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { mutationArgsSchemas, mutationResponseSchema } from '@weeklane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

const server = await startServerForFile();

const MALFORMED_VALUES: unknown[] = [
  ...['\0', 'a\0b', '\ud83d', 'a\udc00', '', ' ', "'; drop table users; --", '__proto__', '%', 'x'.repeat(6000)],
  ...[40, 41, 60, 61, 120, 121, 140, 141, 200, 201].map((length) => '😀'.repeat(length)),
  ...[
    '0000-01-01T00:00:00.000Z',
    '+275760-09-13T00:00:00.000Z',
    '9999-12-31T23:59:59-23:59',
    '0000-01-01',
    '2027-02-30',
  ],
  ...['Mars/Olympus', '+01:00'],
  ...[null, true, -1, 0.5, 1e308, [], ['\0'], {}, { '\0': '\ud83d' }],
];
const malformedValue = fc.oneof(
  { arbitrary: fc.constantFrom(...MALFORMED_VALUES), weight: 9 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

/** The argument that holds the id of the new row, by mutation type. */
const CREATED_ID_FIELDS: Record<string, string> = {
  createEvent: 'eventId',
  createBoard: 'boardId',
  duplicateBoard: 'boardId',
  createTask: 'taskId',
  createChecklistItem: 'itemId',
  createComment: 'commentId',
};

const operationSchema = z.object({
  parameters: z.array(z.object({ name: z.string(), in: z.string() })).default([]),
  requestBody: z
    .object({
      content: z.record(z.string(), z.object({ schema: z.object({ properties: z.looseObject({}).default({}) }) })),
    })
    .optional(),
});

const ROUTES = Object.entries(
  z.record(z.string(), z.record(z.string(), operationSchema)).parse(server.api.swagger().paths),
)
  .flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters, requestBody }]) => {
      const bodyFields = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
      const queryFields = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
      return { method, path, bodyFields, queryFields, fields: [...bodyFields, ...parameters.map(({ name }) => name)] };
    }),
  )
  .filter((route) => route.fields.length > 0);

/** A valid value for each required field, so that a request with one malformed field gets as far as it can. */
async function createValidValues({ owner, member, task }: TestTeam): Promise<Record<string, unknown>> {
  const itemId = randomUUID();
  await owner.applyMutations({ type: 'createChecklistItem', args: { ...task, itemId, text: 'Footer' } });
  const { commentId } = await addComment(owner, task, 'Looks good');
  const instant = '2027-01-12T14:00:00.000Z';
  return {
    ...{ ...task, itemId, userId: member.id, eventId: await owner.createEvent(), attachmentId: randomUUID() },
    ...{ commentId, sourceBoardId: task.boardId, inviteId: randomUUID(), occurrenceKey: '2027-01-12' },
    ...{ title: 'Title', name: 'Name', text: 'Text', color: 'green', status: 'review', fileName: 'a.txt' },
    ...{ start: instant, end: instant, allDay: false, notificationIds: [], plan: 'free' },
    ...{ email: createTestEmail(), password: 'valid password' },
  };
}

function pickValues(values: Record<string, unknown>, fields: string[]) {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function toUrlText(value: unknown) {
  return encodeURIComponent(Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString());
}

test.each(Object.entries(mutationArgsSchemas))(
  '%s with one malformed argument gets no 5xx',
  async (type, argsSchema) => {
    const team = await createTeam(server.url);
    const validValues = await createValidValues(team);
    const fields = Object.keys(argsSchema.shape);
    // Without Pro or a required value, a mutation would be rejected before its malformed argument is used.
    await team.owner.grantPro();
    expect(argsSchema.safeParse(validValues).error).toBeUndefined();

    const property = fc.asyncProperty(fc.constantFrom(...fields, 'updatedAt'), malformedValue, async (field, value) => {
      const values = {
        ...validValues,
        updatedAt: new Date().toISOString(),
        [CREATED_ID_FIELDS[type] ?? 'id']: randomUUID(),
        [field]: value,
      };
      const mutation = { id: randomUUID(), type, updatedAt: values.updatedAt, args: pickValues(values, fields) };

      const response = await team.owner.api.post('/mutations', { mutations: [mutation] });

      expect(mutationResponseSchema.parse(response.data).results[0]?.statusCode).toBeLessThan(500);
    });
    await fc.assert(property, { seed: 1, numRuns: 10 * fields.length });
  },
);

test.each(ROUTES)('$method $path with one malformed value gets no 5xx', async (route) => {
  const team = await createTeam(server.url);
  const code = /invites|join/.test(route.path) ? 'ABCD2345' : '123456';
  const validValues: Record<string, unknown> = { ...(await createValidValues(team)), code };

  const property = fc.asyncProperty(fc.constantFrom(...route.fields), malformedValue, async (field, value) => {
    const values = { ...validValues, [field]: value };
    const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) => toUrlText(values[name]));
    const query = route.queryFields.map((name) => `${name}=${toUrlText(values[name])}`).join('&');
    const data = route.bodyFields.length > 0 ? pickValues(values, route.bodyFields) : undefined;

    const response = await team.owner.api.request({
      method: route.method,
      url: `${path}?${query}`,
      data,
      validateStatus: () => true,
    });

    expect(response.status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 * route.fields.length });
});

test('a forged cursor gets no 5xx', async () => {
  const { owner, boardId } = await createTeam(server.url);
  const cursor = z
    .looseObject({})
    .parse(JSON.parse(Buffer.from((await owner.pullPage()).cursor, 'base64url').toString()));
  const forgedVersions = fc.dictionary(
    fc.constantFrom(boardId, owner.id, randomUUID(), '\0'),
    fc.oneof(fc.maxSafeInteger(), malformedValue),
  );

  const property = fc.asyncProperty(forgedVersions, async (versions) => {
    const since = Buffer.from(JSON.stringify({ ...cursor, versions })).toString('base64url');

    const response = await owner.api.post('/sync', { since }, { validateStatus: () => true });

    expect(response.status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
