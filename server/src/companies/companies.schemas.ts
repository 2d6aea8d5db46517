import type {z} from 'zod';

import {companyInputSchema} from '../../../core/account/accountSchemas.ts';

export const companyBodySchema = companyInputSchema.meta({id: 'CompanyInput'});

export type CompanyInput = z.infer<typeof companyBodySchema>;
