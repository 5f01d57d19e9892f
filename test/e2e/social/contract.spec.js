import { expect, test } from '@playwright/test';
import { createHttpClient } from '../../../repositories/api/createHttpClient';
import { defineContractCases } from '../../contract/contractCases';

const http = createHttpClient({
  apiUrl: `http://127.0.0.1:${process.env.E2E_API_PORT ?? 8100}`,
});
// The API is on this machine, whatever proxy the environment names.
http.defaults.proxy = false;

defineContractCases({ test, expect, getHttp: () => http });
