export const CODE_LENGTH = 6;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the code after an edit. A whole code pasted after some digits replaces them. */
export function parseCodeInput(text: string, previousCode: string): string {
  const appended = text.startsWith(previousCode)
    ? extractDigits(text.slice(previousCode.length))
    : '';
  const digits =
    appended.length >= CODE_LENGTH ? appended : extractDigits(text);
  return digits.slice(0, CODE_LENGTH);
}
