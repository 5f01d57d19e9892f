import { FlowParser } from '@react-native/codegen/lib/parsers/flow/parser';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createEmitter } from '../../utils/createEmitter';

const SPEC_DIRECTORY = path.resolve(__dirname, '../../platform/specs');

export const listSpecNames = () =>
  readdirSync(SPEC_DIRECTORY).map(fileName => path.parse(fileName).name);

/** Returns the spec's `{methods, eventEmitters}`, as codegen parses them. */
export const parseSpec = specName =>
  new FlowParser().parseFile(path.join(SPEC_DIRECTORY, `${specName}.js`))
    .modules[specName].spec;

/**
 * Returns `{nativeModule, emitEvent(name, payload)}`. The module has a mock for
 * each member of the spec and no other, so a call outside the spec throws.
 */
export const createNativeModuleMock = specName => {
  const { methods, eventEmitters } = parseSpec(specName);
  const nativeModule = {};
  const emitters = {};
  for (const { name, typeAnnotation } of methods) {
    const { type } = typeAnnotation.returnTypeAnnotation;
    nativeModule[name] =
      type === 'PromiseTypeAnnotation'
        ? jest.fn().mockResolvedValue(null)
        : jest.fn(() => (type === 'BooleanTypeAnnotation' ? true : undefined));
  }
  for (const { name } of eventEmitters) {
    emitters[name] = createEmitter();
    nativeModule[name] = listener => ({
      remove: emitters[name].subscribe(listener),
    });
  }
  return {
    nativeModule,
    emitEvent: (name, payload) => emitters[name].emit(payload),
  };
};
