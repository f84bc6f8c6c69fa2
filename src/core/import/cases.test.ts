import { IMPORT_CASES, resultOf } from '../../../jest/hermes/importCases';
import { nodeSql } from '../../../scripts/nodeSql';

const withPlainTimes = expected =>
  JSON.parse(JSON.stringify(expected), (key, value) =>
    key === 'executedAt' ? new Date(value).toISOString() : value,
  );

test.each(IMPORT_CASES.filter(each => each.expected))('$name', async worked => {
  const result = await resultOf(worked, nodeSql());
  expect(result).toMatchObject(withPlainTimes(worked.expected));
  for (const part of ['holdings', 'years'].filter(
    name => worked.expected[name],
  )) {
    expect(Object.keys(result[part]).sort()).toEqual(
      Object.keys(worked.expected[part]).sort(),
    );
  }
});

test.each(IMPORT_CASES.filter(each => each.refusedWith))(
  '$name',
  async worked => {
    const { refusal } = await resultOf(worked, nodeSql());
    expect(refusal).toMatch(new RegExp(worked.refusedWith, 'i'));
  },
);
