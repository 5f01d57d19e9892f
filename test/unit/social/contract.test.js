import { defineContractCases } from '../../contract/contractCases';
import { createSocialFakes } from '../../fakes/social';

const { http } = createSocialFakes();

defineContractCases({ test, expect, getHttp: () => http });
