import { reflowText } from './reflow-text';

const FULL_LINE = 'Permission is hereby granted, free of charge, to any person obtaining';

test('joins the wrapped lines of a paragraph', () => {
  expect(reflowText(`${FULL_LINE}\n   ${FULL_LINE}\na copy.`)).toBe(
    `${FULL_LINE} ${FULL_LINE} a copy.`,
  );
});

test.each([
  ['a short line', 'MIT License\nCopyright'],
  ['a blank line', `${FULL_LINE}\n\nNext paragraph`],
  ['a bullet', `${FULL_LINE}\n* First condition`],
])('keeps the break at %s', (_, text) => {
  expect(reflowText(text)).toBe(text);
});
