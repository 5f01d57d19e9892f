import { toiletsSlice } from './toiletsSlice';

export const toiletsFeature = { slices: [toiletsSlice] };
