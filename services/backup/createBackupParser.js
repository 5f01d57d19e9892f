import { formatInteger } from '../../utils/format';
import {
  createForeignError,
  createInvalidError,
  createNewerError,
  createTruncatedError,
} from './backupErrors';
import {
  COLLECTIONS,
  FORMAT_NAME,
  FORMAT_VERSION,
  headerSchema,
  REPLACEMENT_CHARACTER,
} from './backupFormat';

// Far above any valid line. Refuses a large foreign file at its first chunk.
const MAX_LINE_LENGTH = 32768;
const HEADER_PREFIX = `{"format":"${FORMAT_NAME}"`;

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const validateRecord = (schema, value, describeRecord) => {
  const { data, error } = schema.safeParse(value);
  if (error) {
    const fieldPath = error.issues[0].path.join('.');
    throw createInvalidError(
      `${describeRecord()} has an invalid “${fieldPath}”`,
    );
  }
  return data;
};

const parseHeader = (line, isLastLine) => {
  const value = parseJson(line);
  if (value === undefined && line.startsWith(HEADER_PREFIX)) {
    throw isLastLine
      ? createTruncatedError()
      : createInvalidError('its first line can’t be read');
  }
  if (value?.format !== FORMAT_NAME) {
    throw isLastLine && HEADER_PREFIX.startsWith(line)
      ? createTruncatedError()
      : createForeignError();
  }
  if (Number.isInteger(value.version) && value.version > FORMAT_VERSION) {
    throw createNewerError();
  }
  return validateRecord(headerSchema, value, () => 'its first line');
};

/**
 * An incremental parser. Pass each chunk to `pushText`, then call `finishParsing`
 * for `{createdAt, settings, records}`. Both throw a UserError for a bad file.
 */
export const createBackupParser = () => {
  const records = Object.fromEntries(COLLECTIONS.map(({ name }) => [name, []]));
  let header = null;
  let lineNumber = 0;
  let partialLine = '';

  const describeLine = () => `line ${formatInteger(lineNumber)}`;

  const parseRecord = (line, isLastLine) => {
    const value = parseJson(line);
    if (value === undefined && isLastLine) {
      throw createTruncatedError();
    }
    const collection = COLLECTIONS.find(({ type }) => type === value?.type);
    if (!collection || line.includes(REPLACEMENT_CHARACTER)) {
      throw createInvalidError(`${describeLine()} can’t be read`);
    }
    const { name, label, schema } = collection;
    const describeRecord = () =>
      `${label} ${formatInteger(records[name].length + 1)} (${describeLine()})`;
    records[name].push(validateRecord(schema, value, describeRecord));
  };

  const parseLine = (rawLine, isLastLine) => {
    lineNumber++;
    // Also removes a byte order mark and a carriage return.
    const line = rawLine.trim();
    if (line === '') {
      return;
    }
    if (header) {
      parseRecord(line, isLastLine);
    } else {
      header = parseHeader(line, isLastLine);
    }
  };

  return {
    pushText: text => {
      const lines = (partialLine + text).split(/\r?\n|\r(?=[^\n])/);
      partialLine = lines.pop();
      lines.forEach(line => parseLine(line, false));
      if (partialLine.length > MAX_LINE_LENGTH) {
        lineNumber++;
        throw header
          ? createInvalidError(`${describeLine()} is too long`)
          : createForeignError();
      }
    },

    finishParsing: () => {
      parseLine(partialLine, true);
      if (!header) {
        throw createTruncatedError();
      }
      for (const { name, label } of COLLECTIONS) {
        if (records[name].length < header.counts[name]) {
          throw createTruncatedError();
        }
        if (records[name].length > header.counts[name]) {
          throw createInvalidError(`it has more ${label}s than it lists`);
        }
      }
      const { createdAt, settings } = header;
      return { createdAt, settings, records };
    },
  };
};
