import { parseCodeInput } from '../domain/signInCode';

test.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a letter', '12', '12a', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a paste with spaces', '', ' 123 456 ', '123456'],
  [
    'a pasted e-mail',
    '',
    'Your code is 246810. It expires in 10 minutes.',
    '246810',
  ],
  ['a paste after typed digits', '99', '99246810', '246810'],
  ['autofill that repeats the typed digits', '24', '246810', '246810'],
])('reads %s', (_name, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
