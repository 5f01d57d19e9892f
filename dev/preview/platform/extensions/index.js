import { createExtensionsFakes } from '../../../../test/fakes/extensions';
import { keyValueStore } from '../keyValueStore';
import { locale } from '../locale';

export const createExtensionsStandIns = () =>
  createExtensionsFakes({ keyValueStore, locale });
