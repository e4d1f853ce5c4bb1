// A message can hold a file's name anywhere, so only parts of a known shape are taken from it.

const FRAME = /^\s+at (?:async )?([\w$.<>?]+) \(.*?(:\d+:\d+)?\)$/;
const KEPT_FRAMES = 6;
const IDENTIFIER = /^\w+$/;
/** The engine's own messages quote any value, so their first plain words are safe. */
const FIRST_WORDS = /^[A-Za-z ]*[A-Za-z](?= ['"(]|:|$)/;
const ENGINE_ERRORS = [TypeError, RangeError, ReferenceError];
const NATIVE_FUNCTION = /function '(\w+\.\w+)' has been rejected/;
const JAVA_CLASS = /\b(?:java|android|androidx|kotlin)(?:\.[a-z]+)*\.[A-Z]\w*(?:Exception|Error)\b/;

function framesOf({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap(line => {
      const [, name, position = ''] = FRAME.exec(line) ?? [];
      return name ? `  at ${name}${position}` : [];
    })
    .slice(0, KEPT_FRAMES);
}

/** What kind of error it was and where in the code, with no file's name or path. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  const { name, message } = error;
  const code = 'code' in error ? String(error.code) : '';
  const isEngines = ENGINE_ERRORS.some(kind => error instanceof kind);
  const facts = [
    IDENTIFIER.test(name) ? name : 'Error',
    IDENTIFIER.test(code) && code,
    isEngines && FIRST_WORDS.exec(message)?.[0],
    NATIVE_FUNCTION.exec(message)?.[1],
    JAVA_CLASS.exec(message)?.[0],
  ];
  return [facts.filter(Boolean).join(': '), ...framesOf(error)].join('\n');
}
